import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REMINDER_STATUS_TONES, REMINDER_TYPES } from '../../../constants/reminders';
import { SPACING } from '../../../constants/theme';
import { useCompleteReminder } from '../../../hooks/customer/cars/useCompleteReminder';
import {
  formatReminderCountdown,
  formatReminderDeadline,
  formatReminderTitle,
} from '../../../utils/formatReminders';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** The deadline of `reminder`, with its two next steps: finding an offer, and recording it as done. */
export function ReminderStatusCard({ car, reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completeReminder, isPending } = useCompleteReminder(car, reminder);
  const { icon, offerKind } = REMINDER_TYPES[reminder.type];
  const tone = REMINDER_STATUS_TONES[reminder.status];
  return (
    <Card>
      <Row accessible style={styles.summary}>
        <Thumbnail icon={icon} tone={tone} size={44} />
        <TextColumn>
          <Row isSpread canWrap gap="sm">
            <AppText variant="subheading">{formatReminderTitle(reminder)}</AppText>
            <Badge tone={tone} label={formatReminderCountdown(reminder)} />
          </Row>
          <AppText variant="caption">{formatReminderDeadline(reminder)}</AppText>
        </TextColumn>
      </Row>
      <Row canWrap gap="sm" style={styles.actions}>
        <Button
          isCompact
          requiresNetwork
          variant="neutral"
          title={t(`cars.${reminder.type}.complete`)}
          isLoading={isPending}
          onPress={completeReminder}
          style={styles.action}
        />
        <Button
          isCompact
          variant="tint"
          title={t('cars.reminders.seeOffers')}
          onPress={() => navigation.navigate('OfferList', { kind: offerKind, carId: car.id })}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  actions: { rowGap: SPACING.sm },
  action: { flexGrow: 1 },
});
