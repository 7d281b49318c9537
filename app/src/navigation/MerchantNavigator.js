import { CouponFormScreen } from '../screens/merchant/catalog/CouponFormScreen';
import { ProductFormScreen } from '../screens/merchant/catalog/ProductFormScreen';
import { MerchantOrderDetailScreen } from '../screens/merchant/orders/MerchantOrderDetailScreen';
import { RedeemScreen } from '../screens/merchant/orders/RedeemScreen';
import { MerchantReviewsScreen } from '../screens/merchant/reviews/MerchantReviewsScreen';
import { ShopFormScreen } from '../screens/merchant/shop/ShopFormScreen';
import { accountScreens } from './accountScreens';
import { MerchantTabs } from './MerchantTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function MerchantNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={MerchantTabs} />
      <Stack.Screen name="ShopForm" component={ShopFormScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="CouponForm" component={CouponFormScreen} />
      <Stack.Screen name="MerchantOrderDetail" component={MerchantOrderDetailScreen} />
      <Stack.Screen name="Redeem" component={RedeemScreen} />
      <Stack.Screen name="MerchantReviews" component={MerchantReviewsScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
