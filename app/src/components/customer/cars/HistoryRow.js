import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { formatMileage, joinDetails } from '../../../utils/formatValues';
import { Button } from '../../common/controls/Button';
import { IconButton } from '../../common/controls/IconButton';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

const OWNER_ENTRY_APPEARANCE = { icon: 'construct', tone: 'gray' };
const THUMBNAIL_SIZE = 40;

/** With `onMarkService`, the row offers that action outside its menu too. */
export function HistoryRow({ entry, onPress, onOpenMenu, onMarkService }) {
  const { t } = useTranslation();
  const isOrder = entry.source === 'order';
  const mileage = entry.mileageKm !== null && formatMileage(entry.mileageKm);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable testID="history-entry" onPress={() => onPress()} style={styles.entry}>
          <Thumbnail
            {...(KIND_APPEARANCE[entry.kind] ?? OWNER_ENTRY_APPEARANCE)}
            mediaKey={entry.imageKey}
            size={THUMBNAIL_SIZE}
          />
          <TextColumn>
            <Row isSpread canWrap gap="sm" style={styles.titleRow}>
              <AppText variant="button" style={styles.title}>
                {entry.title}
              </AppText>
              {entry.costCents !== null && (
                <AppText variant="priceSmall">{formatCents(entry.costCents)}</AppText>
              )}
            </Row>
            <AppText variant="caption">
              {joinDetails(formatRelativeDate(entry.date), mileage)}
            </AppText>
            {entry.shopName ? <AppText variant="caption">{entry.shopName}</AppText> : null}
            {(entry.isService || isOrder) && (
              <Row canWrap gap="xs" style={styles.badges}>
                {entry.isService && (
                  <Badge tone="green" icon="checkmark" label={t('cars.history.serviceBadge')} />
                )}
                {isOrder && <Badge tone="gray" label={t('cars.history.orderBadge')} />}
              </Row>
            )}
          </TextColumn>
        </Touchable>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('cars.menu.open', { name: entry.title })}
          onPress={() => onOpenMenu()}
        />
      </View>
      {onMarkService && (
        <Button
          isCompact
          requiresNetwork
          variant="tint"
          title={t('cars.history.markService')}
          onPress={onMarkService}
          style={styles.serviceButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.lg, backgroundColor: COLORS.surface },
  row: { flexDirection: 'row' },
  entry: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  titleRow: { alignItems: 'baseline', rowGap: 0 },
  title: { flexGrow: 1, flexBasis: 150 },
  badges: { marginTop: SPACING.xs },
  serviceButton: {
    alignSelf: 'flex-start',
    marginBottom: SPACING.sm,
    marginLeft: THUMBNAIL_SIZE + SPACING.md,
  },
});
