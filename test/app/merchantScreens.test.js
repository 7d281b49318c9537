import { MerchantTabs } from '@milepost/app/src/navigation/MerchantTabs';
import { setUpFixtureServer } from './support/fixtureServer.js';
import { testScreens } from './support/testScreens.js';

const fixtures = setUpFixtureServer();

const SCREEN_CASES = [
  ['Tabs', 'Revenue', () => ({ screen: 'Dashboard' })],
  ['Tabs', 'Parcel box', () => ({ screen: 'Catalog' })],
  ['Tabs', 'Package, 2.4 kg', () => ({ screen: 'Orders' })],
  ['Tabs', '18 Haide Road', () => ({ screen: 'Shop' })],
  ['ShopForm', 'Shenzhen'],
  ['ProductForm', 'Vehicle services', () => ({ productId: fixtures.product.id })],
  ['CouponForm', 'Valid', () => ({ couponId: fixtures.coupon.id })],
  ['MerchantOrderDetail', 'Li Wei', () => ({ orderId: fixtures.mailingOrder.id })],
  ['Redeem', '粤B·12345', () => ({ orderId: fixtures.pendingOrder.id })],
  ['MerchantReviews', 'Spotless finish'],
  ['ChangePassword', 'Current password'],
  ['DeleteAccount', 'This can’t be undone'],
  ['About', 'GeoNames'],
];

testScreens({ fixtures, edition: 'merchant', TabsComponent: MerchantTabs }, SCREEN_CASES);
