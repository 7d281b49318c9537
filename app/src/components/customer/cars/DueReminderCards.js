import { listDueReminders } from '@milepost/rules/reminders/carReminders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REMINDER_STATUS_TONES, REMINDER_TYPES } from '../../../constants/reminders';
import { COLORS, TONES } from '../../../constants/theme';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { useToday } from '../../../hooks/customer/cars/useToday';
import { formatReminderCountdown, formatReminderTitle } from '../../../utils/formatReminders';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { PlateBadge } from '../../common/display/PlateBadge';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

/** A card for each due or overdue reminder, which opens the matching offers with its car chosen. */
export function DueReminderCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cars = useCars().data?.items ?? [];
  const today = useToday();

  function openOffers({ type, car }) {
    navigation.navigate('OfferList', { kind: REMINDER_TYPES[type].offerKind, carId: car.id });
  }

  return listDueReminders(cars, today).map((reminder) => (
    <Card
      key={`${reminder.car.id}-${reminder.type}`}
      accessibilityHint={t('cars.reminders.seeOffers')}
      onPress={() => openOffers(reminder)}
    >
      <Row gap="sm">
        <Row canWrap style={styles.content}>
          <PlateBadge plate={reminder.car.plate} />
          <View style={styles.texts}>
            <AppText variant="subheading">{formatReminderTitle(reminder)}</AppText>
            <AppText
              variant="caption"
              color={TONES[REMINDER_STATUS_TONES[reminder.status]].foreground}
            >
              {formatReminderCountdown(reminder)}
            </AppText>
          </View>
        </Row>
        <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({ content: { flex: 1 }, texts: { flexGrow: 1, flexBasis: 100 } });
