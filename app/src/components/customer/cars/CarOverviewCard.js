import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REMINDER_TYPES } from '../../../constants/reminders';
import { SPACING } from '../../../constants/theme';
import { Badge } from '../../common/display/Badge';
import { PlateBadge } from '../../common/display/PlateBadge';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { CarDescription } from './CarDescription';
import { MileageButton } from './MileageButton';
import { ReminderTile } from './ReminderTile';

export function CarOverviewCard({ car, reminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row isSpread canWrap gap="sm">
        <PlateBadge isLarge plate={car.plate} />
        {car.isDefault && <Badge label={t('common.default')} />}
      </Row>
      <Row canWrap gap="sm">
        <CarDescription car={car} style={styles.description} />
        <MileageButton car={car} />
      </Row>
      <View style={styles.tiles}>
        {Object.keys(REMINDER_TYPES).map((type) => (
          <ReminderTile
            key={type}
            type={type}
            reminder={reminders.find((reminder) => reminder.type === type)}
            onPress={() => navigation.navigate('CarReminder', { carId: car.id, type })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: 120 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
