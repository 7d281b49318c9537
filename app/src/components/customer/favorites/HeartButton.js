import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { IconButton } from '../../common/controls/IconButton';

export function HeartButton({ isSaved, variant, onPress }) {
  const { t } = useTranslation();
  const savedColor = variant === 'onFill' ? COLORS.onFillAccent : COLORS.accent;
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? savedColor : undefined}
      label={isSaved ? t('favorites.remove') : t('favorites.save')}
      variant={variant}
      onPress={() => onPress()}
    />
  );
}
