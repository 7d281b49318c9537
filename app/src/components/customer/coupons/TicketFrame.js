import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { formatCouponTerms } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** A dashed, tinted ticket with the terms of `coupon` above `detail`. `children` follow them. */
export function TicketFrame({ coupon, detail, children }) {
  return (
    <Row style={styles.ticket}>
      <TextColumn>
        <AppText variant="subheading" color={COLORS.accent}>
          {formatCouponTerms(coupon)}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </TextColumn>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  ticket: {
    minHeight: 70,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.accentTint,
  },
});
