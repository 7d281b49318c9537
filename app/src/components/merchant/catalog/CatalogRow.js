import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { Button } from '../../common/controls/Button';
import { Touchable } from '../../common/controls/Touchable';
import { Card } from '../../common/layout/Card';
import { CouponSummary } from './CouponSummary';
import { ProductSummary } from './ProductSummary';

export function CatalogRow({ itemType, item, isPending, onEdit, onToggleListing }) {
  const { t } = useTranslation();
  const isPublished = item.status === 'Published';
  const actionTitle = isPublished ? t('catalog.delist') : t('catalog.publish');
  return (
    <Card testID="catalog-row" style={styles.card}>
      <Touchable
        accessibilityHint={t(`catalog.${itemType}.edit`)}
        onPress={onEdit}
        style={styles.summary}
      >
        {itemType === 'product' ? (
          <ProductSummary product={item} />
        ) : (
          <CouponSummary coupon={item} />
        )}
      </Touchable>
      <Button
        title={actionTitle}
        label={`${actionTitle}, ${item.title}`}
        variant={isPublished ? 'neutral' : 'tint'}
        isCompact
        requiresNetwork
        isLoading={isPending}
        onPress={onToggleListing}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, or with large text, the button wraps under the summary.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
