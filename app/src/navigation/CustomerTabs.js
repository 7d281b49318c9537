import { usePrefetchCarHistories } from '../hooks/customer/cars/useCarHistory';
import { useUnseenOrderCount } from '../hooks/customer/orders/useUnseenOrderCount';
import { HomeScreen } from '../screens/customer/home/HomeScreen';
import { MeScreen } from '../screens/customer/me/MeScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { ShopsScreen } from '../screens/customer/shops/ShopsScreen';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

export function CustomerTabs() {
  const unseenOrderCount = useUnseenOrderCount();
  usePrefetchCarHistories();
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
      <Tabs.Screen name="Shops" component={ShopsScreen} options={{ icon: 'storefront' }} />
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        options={{ icon: 'receipt', badgeCount: unseenOrderCount }}
      />
      <Tabs.Screen name="Me" component={MeScreen} options={{ icon: 'person-circle' }} />
    </Tabs.Navigator>
  );
}
