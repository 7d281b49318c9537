import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../../components/common/account/AccountMenu';
import { MenuRow } from '../../../components/common/controls/MenuRow';
import { QueryFallback } from '../../../components/common/feedback/QueryFallback';
import { Card } from '../../../components/common/layout/Card';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { ShopDetailsCard } from '../../../components/merchant/shop/ShopDetailsCard';
import { ShopHeader } from '../../../components/merchant/shop/ShopHeader';
import { ShopStatusCard } from '../../../components/merchant/shop/ShopStatusCard';
import { ShopWelcome } from '../../../components/merchant/shop/ShopWelcome';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';

export function MerchantShopScreen({ navigation }) {
  const { t } = useTranslation();
  const shopQuery = useMerchantShop();
  const shop = shopQuery.data;

  return (
    <Screen header={<ShopHeader shop={shop} />} query={shopQuery}>
      <ScrollBody query={shopQuery}>
        {shop === undefined && <QueryFallback query={shopQuery} />}
        {shop === null && <ShopWelcome />}
        {shop && (
          <>
            <ShopStatusCard shop={shop} />
            <Card>
              <MenuRow
                icon="create"
                tone="accent"
                title={t('merchantShop.edit')}
                onPress={() => navigation.navigate('ShopForm')}
              />
              <MenuRow
                icon="star"
                tone="amber"
                title={t('merchantShop.reviews')}
                value={
                  shop.ratingCount > 0
                    ? t('merchantShop.averageRating', { rating: shop.ratingAvg.toFixed(1) })
                    : null
                }
                onPress={() => navigation.navigate('MerchantReviews')}
              />
            </Card>
            <ShopDetailsCard shop={shop} />
          </>
        )}
        <AccountMenu />
      </ScrollBody>
    </Screen>
  );
}
