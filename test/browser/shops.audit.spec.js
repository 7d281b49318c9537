import { SHOP_CATEGORIES } from '@milepost/rules/enums';
import { findCity } from '@milepost/rules/regions';
import { registerApprovedMerchant, SHENZHEN_CODE } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { createMailingFixture, fillMailingForm, openMailing } from './steps/mailing.js';
import { openAddressPinSheet } from './steps/pin.js';
import { createReviewedShop, getShopRows } from './steps/shops.js';
import { getBottomTab, getButton, getText } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

const LONG_NAME = 'Shenzhen Bay International Automobile Maintenance and Detailing Centre';

/** Registers shops along a spiral, so that the inner ones cluster on the map. */
function registerSpiralOfShops(testServer) {
  return Promise.all(
    Array.from({ length: 11 }, (_, index) => {
      const offsetDegrees = 0.01 + index ** 2 * 0.0014;
      return registerApprovedMerchant(testServer, {
        name: index === 0 ? LONG_NAME : `Keyuan Auto ${index}`,
        category: SHOP_CATEGORIES[index % SHOP_CATEGORIES.length],
        lat: 22.54 + offsetDegrees * Math.sin(index * 2),
        lng: 113.95 + offsetDegrees * Math.cos(index * 2),
      });
    }),
  );
}

testScreenAudit('Shops', async ({ testServer, openApp, t, language, auditScreen }) => {
  const page = await openApp({ account: await insertCustomer(testServer), mapType: 'drawn' });
  await getBottomTab(page, t('common.tabs.Shops')).click();
  await getText(page, t('city.empty.title', { city: findCity(SHENZHEN_CODE)[language] })).waitFor();
  await auditScreen(page, 'shops-empty');

  await createReviewedShop(testServer, { lat: 22.546 });
  await registerSpiralOfShops(testServer);
  await page.reload();
  await getBottomTab(page, t('common.tabs.Shops')).click();
  await getShopRows(page).waitFor();
  await auditScreen(page, 'shops-map');
  await page.getByRole('tab', { name: t('shops.views.list') }).click();
  await auditScreen(page, 'shops-list');

  await getShopRows(page).first().click();
  await getButton(page, /Hand wash and wax/).waitFor();
  await auditScreen(page, 'shops-detail');
  await getButton(page, /Hand wash and wax/).click();
  await getButton(page, new RegExp(t('common.actions.seeAll'))).click();
  await page.getByRole('tab', { name: t('reviews.all') }).waitFor();
  await auditScreen(page, 'shops-reviews');
});

testScreenAudit('Mailing', async ({ testServer, openApp, t, auditScreen }) => {
  const { customer } = await createMailingFixture(testServer);
  const page = await openApp({ account: customer });
  await openMailing(page, t);
  await fillMailingForm(page, t);
  await auditScreen(page, 'mailing');
  await getButton(page, new RegExp(`^${t('mailing.pickup')}`)).click();
  await auditScreen(page, 'mailing-pickup');
});

testScreenAudit('Pin', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await insertCustomer(testServer), mapType: 'drawn' });
  await openAddressPinSheet(page, t);
  await getButton(page, t('pin.useCurrentPosition')).click();
  await auditScreen(page, 'pin');
});
