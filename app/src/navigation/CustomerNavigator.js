import { AddressFormScreen } from '../screens/customer/addresses/AddressFormScreen';
import { AddressesScreen } from '../screens/customer/addresses/AddressesScreen';
import { CarDetailScreen } from '../screens/customer/cars/CarDetailScreen';
import { CarFormScreen } from '../screens/customer/cars/CarFormScreen';
import { CarReminderScreen } from '../screens/customer/cars/CarReminderScreen';
import { CarsScreen } from '../screens/customer/cars/CarsScreen';
import { HistoryEntryFormScreen } from '../screens/customer/cars/HistoryEntryFormScreen';
import { OrderConfirmScreen } from '../screens/customer/checkout/OrderConfirmScreen';
import { CityPickerScreen } from '../screens/customer/city/CityPickerScreen';
import { MyCouponsScreen } from '../screens/customer/coupons/MyCouponsScreen';
import { FavoritesScreen } from '../screens/customer/favorites/FavoritesScreen';
import { MailingScreen } from '../screens/customer/mailing/MailingScreen';
import { NewsDetailScreen } from '../screens/customer/news/NewsDetailScreen';
import { NewsListScreen } from '../screens/customer/news/NewsListScreen';
import { CouponDetailScreen } from '../screens/customer/offers/CouponDetailScreen';
import { OfferListScreen } from '../screens/customer/offers/OfferListScreen';
import { ProductDetailScreen } from '../screens/customer/offers/ProductDetailScreen';
import { OrderDetailScreen } from '../screens/customer/orders/OrderDetailScreen';
import { OrderReviewScreen } from '../screens/customer/orders/OrderReviewScreen';
import { ShopDetailScreen } from '../screens/customer/shops/ShopDetailScreen';
import { ShopReviewsScreen } from '../screens/customer/shops/ShopReviewsScreen';
import { accountScreens } from './accountScreens';
import { CustomerTabs } from './CustomerTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="OfferList" component={OfferListScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="CouponDetail" component={CouponDetailScreen} />
      <Stack.Screen name="OrderConfirm" component={OrderConfirmScreen} />
      <Stack.Screen name="MyCoupons" component={MyCouponsScreen} />
      <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
      <Stack.Screen name="ShopReviews" component={ShopReviewsScreen} />
      <Stack.Screen name="Mailing" component={MailingScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="OrderReview" component={OrderReviewScreen} />
      <Stack.Screen name="Cars" component={CarsScreen} />
      <Stack.Screen name="CarDetail" component={CarDetailScreen} />
      <Stack.Screen name="CarForm" component={CarFormScreen} />
      <Stack.Screen name="CarReminder" component={CarReminderScreen} />
      <Stack.Screen name="HistoryEntryForm" component={HistoryEntryFormScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="NewsList" component={NewsListScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
