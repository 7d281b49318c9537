import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import { Thumbnail } from '../display/Thumbnail';
import { Touchable } from './Touchable';

/** A row of a menu in a Card or a Sheet. `value` is the current setting, if it has one. */
export function MenuRow({ icon, tone = 'gray', title, value, count, isDestructive, onPress }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Thumbnail icon={icon} tone={isDestructive ? 'red' : tone} size={40} />
      <AppText
        variant="bodyStrong"
        color={isDestructive ? COLORS.danger : COLORS.text}
        style={styles.title}
      >
        {title}
      </AppText>
      {value ? <AppText variant="caption">{value}</AppText> : null}
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexGrow: 1 },
});
