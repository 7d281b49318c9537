import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSignOut } from '../../../hooks/account/useAccount';
import { switchEdition } from '../../../store/preferencesSlice';
import { MenuRow } from '../controls/MenuRow';
import { Card } from '../layout/Card';
import { LanguageMenuRow } from './LanguageMenuRow';

/** The account settings that end the Me and Shop tabs. */
export function AccountMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.confirmTitle'),
      message: t('account.signOut.confirmMessage'),
      confirmLabel: t('account.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <>
      <Card>
        <MenuRow
          icon="key"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <LanguageMenuRow />
        <MenuRow
          icon="swap-horizontal"
          title={t('account.switchEdition')}
          onPress={() => dispatch(switchEdition())}
        />
        <MenuRow
          icon="information-circle"
          title={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card>
        <MenuRow icon="log-out" title={t('account.signOut.title')} onPress={confirmSignOut} />
        <MenuRow
          icon="trash"
          isDestructive
          title={t('account.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
