import { delistProduct, publishCoupon, updateProduct } from '../support/factories.js';
import { publishFavoriteProduct, saveFavorite } from '../support/favoriteFactories.js';
import { createOrderFixture } from '../support/orderFixtures.js';
import { getBottomTab, getButton, getText } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

testScreenAudit('favorites', async ({ testServer, openApp, t, auditScreen }) => {
  const fixture = await createOrderFixture(testServer, { kind: 'vehicle' });
  const { customer, merchant, product } = fixture;
  await saveFavorite(customer, 'shop', merchant.shop);
  await saveFavorite(customer, 'coupon', await publishCoupon(merchant));
  const insurance = await publishFavoriteProduct(fixture, {
    kind: 'insurance',
    title: 'Comprehensive cover for imported cars, with nationwide roadside assistance',
    priceCents: 100_000_000,
  });
  await updateProduct(merchant, insurance, { priceCents: 88_888_800 });
  await delistProduct(merchant, await publishFavoriteProduct(fixture, { title: 'Cabin filter' }));
  await saveFavorite(customer, 'product', product);
  await updateProduct(merchant, product, { priceCents: 8000 });

  const page = await openApp({ account: customer });
  await getBottomTab(page, t('common.tabs.Me')).click();
  await getButton(page, t('favorites.title')).click();
  await getText(page, product.title).waitFor();
  await auditScreen(page, 'favorites');

  await page.getByRole('tab', { name: t('favorites.groups.shops') }).click();
  await auditScreen(page, 'favorites-shops');

  await getButton(page, t('favorites.remove')).click();
  await auditScreen(page, 'favorites-empty');
});
