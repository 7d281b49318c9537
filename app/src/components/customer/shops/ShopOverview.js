import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHOP_CATEGORY_APPEARANCE } from '../../../constants/categories';
import { SPACING } from '../../../constants/theme';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { formatPhone } from '../../../utils/formatValues';
import { CallButton } from '../../common/controls/CallButton';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { HeroGallery } from '../offers/HeroGallery';
import { ShopFigures } from './ShopFigures';

/** The header of Shop detail's padded list, which ends with `children`. */
export function ShopOverview({ shop, favoriteButton, isScrolled, children }) {
  const { t } = useTranslation();
  const { getDistanceKm } = useBrowsingCity();
  const { icon, tone } = SHOP_CATEGORY_APPEARANCE[shop.category];
  return (
    <View style={styles.overview}>
      <View aria-hidden={isScrolled} style={styles.hero}>
        <HeroGallery mediaKeys={shop.photoKeys} icon={icon} tone={tone} trailing={favoriteButton} />
      </View>
      <Row isSpread canWrap>
        <AppText role="heading" variant="title">
          {shop.name}
        </AppText>
        <Badge tone={tone} label={t(`common.shopCategories.${shop.category}`)} />
      </Row>
      <ShopFigures shop={shop} distanceKm={getDistanceKm(shop)} />
      <Card>
        <Row>
          <TextColumn>
            <AppText variant="bodyStrong" selectable>
              {shop.address}
            </AppText>
            <AppText variant="caption">{shop.hours}</AppText>
            <AppText variant="caption">{formatPhone(shop.phone)}</AppText>
          </TextColumn>
          <CallButton phone={shop.phone} name={shop.name} />
        </Row>
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  hero: { margin: -SPACING.lg },
});
