import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Thumbnail } from '../display/Thumbnail';

/** `action` holds the props of the Button that leads to the next step. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <Thumbnail icon={icon} tone="gray" size={64} />
      <AppText variant="heading" align="center" style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button isCompact style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 48,
  },
  spaced: { marginTop: SPACING.sm },
});
