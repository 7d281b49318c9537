import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/controls/Button';
import { SubmitButton } from '../../components/common/controls/SubmitButton';
import { EmptyState } from '../../components/common/feedback/EmptyState';
import { Footer } from '../../components/common/layout/Footer';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { EDITION_APPEARANCE } from '../../constants/categories';
import { useAddRole } from '../../hooks/account/useAccount';
import { selectEdition, switchEdition } from '../../store/preferencesSlice';

/** Shown when the signed-in account lacks the role of the selected edition. */
export function AddRoleScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const edition = useSelector(selectEdition);
  const addRole = useAddRole();

  const footer = (
    <Footer>
      <SubmitButton
        title={t(`account.addRole.${edition}.confirm`)}
        isLoading={addRole.isPending}
        onPress={() => addRole.mutate(edition)}
      />
      <Button
        variant="neutral"
        title={t('account.addRole.cancel')}
        onPress={() => dispatch(switchEdition())}
      />
    </Footer>
  );

  return (
    <Screen header={<Header isRoot title={t('account.switchEdition')} />} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon={EDITION_APPEARANCE[edition].icon}
          title={t(`account.addRole.${edition}.title`)}
          message={t(`account.addRole.${edition}.message`)}
        />
      </ScrollBody>
    </Screen>
  );
}
