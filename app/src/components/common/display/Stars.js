import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function Stars({ count, size = 14 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.rating.stars', { count })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= count ? 'star' : 'star-outline'}
          size={size}
          color={COLORS.star}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
