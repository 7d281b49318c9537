import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      label={t('common.actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
