import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFeaturedOffers } from '../../../hooks/customer/home/useFeaturedOffers';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Row } from '../../common/layout/Row';
import { OfferRow } from '../offers/OfferRow';

/** Home's excerpt of `cityOffers`, the result of useCityOffers. */
export function FeaturedOffers({ cityOffers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, isNearby } = useFeaturedOffers(cityOffers);
  if (rows.length === 0) return null;

  return (
    <View style={styles.section}>
      <Row isSpread style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          {isNearby ? t('home.offers.nearby') : t('home.offers.inCity')}
        </AppText>
        <Button
          isCompact
          variant="link"
          title={t('common.actions.seeAll')}
          onPress={() => navigation.navigate('OfferList', {})}
        />
      </Row>
      {rows.map((row) => (
        <OfferRow key={row.offer.id} testID="featured-offer" {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  titleRow: { marginBottom: -SPACING.sm, paddingLeft: SPACING.xs },
});
