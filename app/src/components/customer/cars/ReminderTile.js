import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REMINDER_STATUS_TONES } from '../../../constants/reminders';
import { COLORS, RADII, TONES } from '../../../constants/theme';
import { formatReminderCountdown } from '../../../utils/formatReminders';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';

function getTileColors(reminder) {
  if (!reminder) return { foreground: COLORS.accent, background: COLORS.surfaceMuted };
  if (reminder.status === 'ok') return { foreground: COLORS.text, background: COLORS.surfaceMuted };
  return TONES[REMINDER_STATUS_TONES[reminder.status]];
}

/** `reminder` is undefined while the reminder of this `type` is off. */
export function ReminderTile({ type, reminder, onPress }) {
  const { t } = useTranslation();
  const { foreground, background } = getTileColors(reminder);
  return (
    <Touchable
      testID={`${type}-tile`}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <AppText variant="caption">{t(`cars.${type}.name`)}</AppText>
      <AppText variant="captionStrong" color={foreground}>
        {reminder ? formatReminderCountdown(reminder) : t('cars.reminders.setUp')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, maxWidth: '100%', padding: 10, borderRadius: RADII.tile },
});
