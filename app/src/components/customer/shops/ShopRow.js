import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHOP_CATEGORY_APPEARANCE } from '../../../constants/categories';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatDistance, joinDetails } from '../../../utils/formatValues';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { RatingLine } from '../../common/display/RatingLine';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** A list row that opens Shop detail. `trailing` is a sibling control, such as a heart. */
export function ShopRow({ shop, distanceKm = null, isUnavailable = false, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = SHOP_CATEGORY_APPEARANCE[shop.category];
  return (
    <Card testID="shop-row" style={styles.card}>
      <Touchable
        disabled={isUnavailable}
        onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        style={styles.link}
      >
        <View style={isUnavailable && styles.dimmed}>
          <Thumbnail
            mediaKey={shop.photoKeys[0]}
            icon={icon}
            tone={isUnavailable ? 'gray' : tone}
            size={72}
          />
        </View>
        <TextColumn>
          <AppText
            variant="subheading"
            numberOfLines={2}
            color={isUnavailable ? COLORS.textSecondary : COLORS.text}
          >
            {shop.name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {joinDetails(t(`common.shopCategories.${shop.category}`), shop.address)}
          </AppText>
          {isUnavailable ? (
            <Row>
              <Badge tone="gray" label={t('common.errors.notFoundTitle')} />
            </Row>
          ) : (
            <RatingLine shop={shop} detail={distanceKm !== null && formatDistance(distanceKm)} />
          )}
        </TextColumn>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dimmed: { opacity: 0.5 },
});
