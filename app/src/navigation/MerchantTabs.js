import { usePendingOrderCount } from '../hooks/merchant/orders/usePendingOrderCount';
import { CatalogScreen } from '../screens/merchant/catalog/CatalogScreen';
import { DashboardScreen } from '../screens/merchant/dashboard/DashboardScreen';
import { MerchantOrdersScreen } from '../screens/merchant/orders/MerchantOrdersScreen';
import { MerchantShopScreen } from '../screens/merchant/shop/MerchantShopScreen';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

export function MerchantTabs() {
  const pendingOrderCount = usePendingOrderCount();
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} options={{ icon: 'stats-chart' }} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} options={{ icon: 'pricetags' }} />
      <Tabs.Screen
        name="Orders"
        component={MerchantOrdersScreen}
        options={{ icon: 'receipt', badgeCount: pendingOrderCount }}
      />
      <Tabs.Screen name="Shop" component={MerchantShopScreen} options={{ icon: 'storefront' }} />
    </Tabs.Navigator>
  );
}
