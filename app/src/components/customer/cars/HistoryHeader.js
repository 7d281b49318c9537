import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';
import { Row } from '../../common/layout/Row';

function renderAmount(label, cents) {
  return (
    <View accessible style={styles.amount}>
      <AppText variant="priceLarge">{formatCents(cents)}</AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** The top of the history card, which the rows of the list continue. */
export function HistoryHeader({ spend }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('cars.history.title')}
      </AppText>
      <Row canWrap testID="car-spend">
        {renderAmount(t('cars.history.thisYear'), spend.thisYearCents)}
        {renderAmount(t('cars.history.total'), spend.totalCents)}
      </Row>
      <DashedDivider />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  amount: { flexGrow: 1, minWidth: '40%' },
});
