import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { RatingLine } from '../../common/display/RatingLine';
import { Row } from '../../common/layout/Row';

/** An offer's title beside `valueText`, its price or discount, above its shop's rating. */
export function OfferHeading({ offer, valueText }) {
  return (
    <View style={styles.container}>
      <Row canWrap isSpread>
        <AppText role="heading" variant="title">
          {offer.title}
        </AppText>
        <View style={styles.pill}>
          <AppText variant="price" color={COLORS.accent}>
            {valueText}
          </AppText>
        </View>
      </Row>
      <RatingLine shop={offer.shop} detail={offer.shop.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accentTint,
  },
});
