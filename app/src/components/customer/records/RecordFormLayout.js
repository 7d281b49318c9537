import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Footer } from '../../common/layout/Footer';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';
import { ScrollBody } from '../../common/layout/ScrollBody';

/** A screen of scrolling fields above a Save button. */
export function RecordFormLayout({ title, subtitle, isSaving, onSave, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <Footer>
          <SubmitButton title={t('common.actions.save')} isLoading={isSaving} onPress={onSave} />
        </Footer>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
