import { useTranslation } from 'react-i18next';
import { SHOP_CATEGORY_APPEARANCE } from '../../../constants/categories';
import { COLORS } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { DarkHeader } from '../../common/layout/DarkHeader';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { SHOP_STATUS_APPEARANCE } from './statusAppearance';

/** `shop` is undefined while it loads, and null before registration. `children` go below it. */
export function ShopHeader({ shop, children }) {
  const { t } = useTranslation();
  return (
    <DarkHeader>
      <Row>
        <Thumbnail
          mediaKey={shop?.photoKeys[0]}
          size={56}
          {...SHOP_CATEGORY_APPEARANCE[shop?.category ?? 'other']}
        />
        <TextColumn>
          <AppText
            role="heading"
            variant="heading"
            color={COLORS.onFill}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {shop?.name ?? t('merchantShop.yourShop')}
          </AppText>
          {shop !== undefined && (
            <Row canWrap gap="sm">
              {shop && (
                <Badge
                  label={t(`merchantShop.statuses.${shop.status}`)}
                  {...SHOP_STATUS_APPEARANCE[shop.status]}
                />
              )}
              <AppText variant="caption" color={COLORS.onFillSecondary}>
                {shop
                  ? t(`common.shopCategories.${shop.category}`)
                  : t('merchantShop.notRegistered')}
              </AppText>
            </Row>
          )}
        </TextColumn>
      </Row>
      {children}
    </DarkHeader>
  );
}
