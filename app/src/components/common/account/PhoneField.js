import { useTranslation } from 'react-i18next';
import { TextField } from '../fields/TextField';

export function PhoneField({ control, onSubmitEditing }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="phone"
      label={t('account.phone')}
      icon="phone-portrait-outline"
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="next"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
