import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SHOP_CATEGORY_APPEARANCE } from '../../../constants/categories';
import { SPACING } from '../../../constants/theme';
import { formatDistance, joinDetails } from '../../../utils/formatValues';
import { CallButton } from '../../common/controls/CallButton';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** Opens Shop detail and calls the shop. `shop` may be an order's snapshot with the shop's `id`. */
export function ShopCard({ shop, distanceKm = null, carId }) {
  const navigation = useNavigation();

  function openShop() {
    const { name, params } = navigation.getState().routes.at(-2) ?? {};
    const isOpenedFromShop = name === 'ShopDetail' && params.shopId === shop.id;
    if (isOpenedFromShop) navigation.popTo('ShopDetail', { shopId: shop.id, carId });
    else navigation.navigate('ShopDetail', { shopId: shop.id, carId });
  }

  return (
    <Card>
      <Row>
        <Touchable onPress={openShop} style={styles.link}>
          <Thumbnail
            mediaKey={shop.photoKeys?.[0]}
            {...SHOP_CATEGORY_APPEARANCE[shop.category ?? 'other']}
          />
          <TextColumn>
            <AppText variant="subheading">{shop.name}</AppText>
            <AppText variant="caption">{shop.address}</AppText>
            <AppText variant="caption">
              {joinDetails(shop.hours, distanceKm !== null && formatDistance(distanceKm))}
            </AppText>
          </TextColumn>
        </Touchable>
        {shop.phone ? <CallButton phone={shop.phone} name={shop.name} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
