import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { IconButton } from '../../common/controls/IconButton';
import { AppText } from '../../common/display/AppText';
import { Row } from '../../common/layout/Row';

export function QuantityStepper({ qty, maxQty, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.pill}>
      <IconButton
        variant="surface"
        icon="remove"
        label={t('checkout.quantity.decrease')}
        disabled={qty <= 1}
        onPress={() => onChange(qty - 1)}
      />
      <AppText
        testID="quantity"
        aria-live="polite"
        variant="price"
        align="center"
        style={styles.value}
      >
        {qty}
      </AppText>
      <IconButton
        variant="surface"
        icon="add"
        label={t('checkout.quantity.increase')}
        disabled={qty >= maxQty}
        onPress={() => onChange(qty + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: COLORS.surfaceMuted },
  value: { minWidth: SPACING.xxl },
});
