import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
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
        <AppText variant="title" color={COLORS.accent} style={styles.value}>
          {valueText}
        </AppText>
      </Row>
      <RatingLine shop={offer.shop} detail={offer.shop.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  value: { maxWidth: '100%' },
});
