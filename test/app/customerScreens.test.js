import { CustomerTabs } from '@milepost/app/src/navigation/CustomerTabs';
import { setUpFixtureServer } from './support/fixtureServer.js';
import { testScreens } from './support/testScreens.js';

const fixtures = setUpFixtureServer();

const SCREEN_CASES = [
  ['Tabs', 'Vehicle services', () => ({ screen: 'Home' })],
  ['Tabs', 'Bayside Car Care', () => ({ screen: 'Shops' })],
  ['Tabs', 'Write a review', () => ({ screen: 'Orders' })],
  ['Tabs', 'Sign out', () => ({ screen: 'Me' })],
  ['CityPicker', 'Shenzhen'],
  ['OfferList', '¥90.00 with coupon', () => ({ kind: 'vehicle' })],
  ['ProductDetail', 'Spotless finish', () => ({ productId: fixtures.product.id })],
  ['CouponDetail', 'New customer coupon', () => ({ couponId: fixtures.coupon.id })],
  ['OrderConfirm', '¥90.00', () => ({ productId: fixtures.product.id })],
  ['MyCoupons', '10% off'],
  ['ShopDetail', '18 Haide Road', () => ({ shopId: fixtures.merchant.shop.id })],
  ['ShopReviews', 'Spotless finish', () => ({ shopId: fixtures.merchant.shop.id })],
  ['Mailing', 'Bayside Car Care'],
  ['OrderDetail', '粤B·12345', () => ({ orderId: fixtures.pendingOrder.id })],
  ['OrderDetail', 'Li Wei', () => ({ orderId: fixtures.mailingOrder.id })],
  ['OrderReview', '0 / 300', () => ({ orderId: fixtures.completedOrder.id })],
  ['Cars', 'Toyota Corolla'],
  ['CarDetail', 'Hand wash and wax', () => ({ carId: fixtures.car.id })],
  ['CarForm', 'Toyota', () => ({ carId: fixtures.car.id })],
  ['CarReminder', 'Turn off reminder', () => ({ carId: fixtures.car.id, type: 'insurance' })],
  ['HistoryEntryForm', 'Mileage', () => ({ carId: fixtures.car.id })],
  ['Addresses', 'Chen Mei'],
  ['AddressForm', 'Nanshan', () => ({ addressId: fixtures.address.id })],
  ['Favorites', 'Hand wash and wax'],
  ['NewsList', 'Holiday check'],
  ['NewsDetail', 'Book early.', () => ({ newsId: fixtures.news.id })],
  ['ChangePassword', 'Current password'],
  ['DeleteAccount', 'This can’t be undone'],
  ['About', 'GeoNames'],
];

testScreens({ fixtures, edition: 'customer', TabsComponent: CustomerTabs }, SCREEN_CASES);
