import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import { expectSuccess } from '../support/apiClient.js';
import {
  createCar,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  SHENZHEN_CODE,
  SHENZHEN_POSITION,
} from '../support/factories.js';
import { claimNewCoupon, createOrderFixture, insertCustomer } from '../support/orderFixtures.js';
import { getOfferRow, getOfferRows, listOfferTitles } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getText } from './support/locators.js';
import { disconnectServer, reconnectServer } from './support/network.js';

const EAST_SHENZHEN_POSITION = { lat: 22.55, lng: 114.12 };
const WEST_TITLE = 'Hand wash and wax';
const EAST_TITLE = 'Oil change';

/** Publishes a product in west Shenzhen, and then a vehicle service in the east. */
async function createTwoShopFixture(testServer) {
  const fixture = await createOrderFixture(testServer, { title: WEST_TITLE });
  const eastMerchant = await registerApprovedMerchant(testServer, {
    name: 'Luohu Auto Repair',
    ...EAST_SHENZHEN_POSITION,
  });
  await publishProduct(eastMerchant, { title: EAST_TITLE, kind: 'vehicle' });
  return { ...fixture, eastMerchant };
}

function insertProducts({ db, clock }, shop, productCount) {
  const now = clock.now();
  return sql`
    insert into products (shop_id, kind, title, price_cents, stock, status, published_at, created_at, updated_at)
    select ${shop.id}, 'shop', 'Part ' || number, 1000, 10, 'Published',
      ${now}::timestamptz - number * interval '1 millisecond', ${now}, ${now}
    from generate_series(1, ${productCount}::int) as number
  `.execute(db);
}

async function searchFromHome(page, searchText) {
  await getButton(page, 'Search offers').click();
  await page.getByRole('searchbox').fill(searchText);
}

function expectOfferTitles(page, expectedTitles) {
  return expect.poll(() => listOfferTitles(page)).toEqual(expectedTitles);
}

/** Returns an array that collects each GET /offers as the server receives it. */
function recordOfferRequests(testServer) {
  const offerRequests = [];
  testServer.server.server.on('request', ({ method, url, headers }, response) => {
    if (method !== 'GET' || !url.startsWith('/api/v1/offers')) return;
    response.on('finish', () => offerRequests.push({ url, headers, status: response.statusCode }));
  });
  return offerRequests;
}

test('two positions in one city send identical requests and see different orders', async ({
  testServer,
  openApp,
}) => {
  await createTwoShopFixture(testServer);

  async function browseOffers(position, expectedTitles) {
    const offerRequests = recordOfferRequests(testServer);
    const page = await openApp({ account: await insertCustomer(testServer), position });
    await getButton(page, 'Search offers').click();
    await expectOfferTitles(page, expectedTitles);
    await page.close();
    return offerRequests[0];
  }

  const westRequest = await browseOffers(SHENZHEN_POSITION, [WEST_TITLE, EAST_TITLE]);
  const eastRequest = await browseOffers(EAST_SHENZHEN_POSITION, [EAST_TITLE, WEST_TITLE]);

  expect(eastRequest).toEqual(westRequest);
  expect(westRequest.url).toBe(`/api/v1/offers?city=${SHENZHEN_CODE}`);
});

test('a shop 5 km away across the city border is listed', async ({ testServer, openApp }) => {
  const dongguanShop = { cityCode: '441900', lat: 22.81, lng: 113.8035 };
  const product = await publishProduct(await registerApprovedMerchant(testServer, dongguanShop));
  const account = await insertCustomer(testServer);
  const page = await openApp({ account, position: { lat: 22.78, lng: 113.84 } });
  await expect(getButton(page, 'Shenzhen, change city')).toBeVisible();

  await getButton(page, 'Car shops').click();

  await expect(getOfferRow(page, product.title)).toContainText('5.0 km');
});

test('the All chip lifts the category of a tile', async ({ testServer, openApp }) => {
  const { customer } = await createTwoShopFixture(testServer);
  const page = await openApp({ account: customer });
  await getButton(page, 'Vehicle services').click();
  await expectOfferTitles(page, [EAST_TITLE]);

  await page.getByRole('tab', { name: 'All' }).click();

  await expectOfferTitles(page, [WEST_TITLE, EAST_TITLE]);
});

test('Newest sorts by publication time', async ({ testServer, openApp }) => {
  const { customer } = await createTwoShopFixture(testServer);
  const page = await openApp({ account: customer });
  await getButton(page, 'Search offers').click();

  await page.getByRole('tab', { name: 'Newest' }).click();

  await expectOfferTitles(page, [EAST_TITLE, WEST_TITLE]);
});

test('a search finds offers by their shop’s name', async ({ testServer, openApp }) => {
  const { customer } = await createTwoShopFixture(testServer);
  const page = await openApp({ account: customer });
  await searchFromHome(page, ' LUOHU ');
  await expectOfferTitles(page, [EAST_TITLE]);
});

test('the Mailing category leads to the parcel form', async ({ testServer, openApp }) => {
  const { customer } = await createOrderFixture(testServer, { kind: 'mailing' });
  const page = await openApp({ account: customer });
  await getButton(page, 'Mailing').click();

  await getButton(page, /^Send a parcel/).click();

  await expect(page.getByRole('heading', { name: 'Send a parcel' })).toBeVisible();
});

test('offers opened from a reminder name its car', async ({ testServer, openApp }) => {
  const { customer } = await createOrderFixture(testServer, { kind: 'insurance' });
  await createCar(customer, { insuranceEndDate: addDaysToDate(getChinaDate(Date.now()), 10) });
  const page = await openApp({ account: customer });

  await getButton(page, /粤B·12345 Insurance/).click();

  await expect(getByTestId(page, 'selected-car')).toContainText('粤B·12345');
});

test('a row’s price skips a coupon that is used up', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer);
  const { merchant, customer, product } = fixture;
  await publishCoupon(merchant, { value: 10 });
  const claim = await claimNewCoupon(fixture, { value: 30 });
  await placeOrder(customer, product, { userCouponId: claim.id, expectedTotalCents: 7000 });
  const page = await openApp({ account: customer });

  await getButton(page, 'Car shops').click();

  await expect(getOfferRow(page, product.title)).toContainText('¥90.00 with coupon');
});

test('a row’s price counts a held coupon that was delisted', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer);
  const { couponId } = await claimNewCoupon(fixture, { value: 30 });
  await expectSuccess(fixture.merchant.api.post(`/merchant/coupons/${couponId}/delist`));
  const page = await openApp({ account: fixture.customer });

  await getButton(page, 'Car shops').click();

  await expect(getOfferRow(page, fixture.product.title)).toContainText('¥70.00 with coupon');
});

test('an unchanged list is revalidated with a 304', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await getButton(page, 'Car shops').click();
  await expectOfferTitles(page, [product.title]);
  const offerRequests = recordOfferRequests(testServer);

  await page.reload();

  await expect.poll(() => offerRequests[0]?.status).toBe(304);
  await getButton(page, 'Car shops').click();
  await expectOfferTitles(page, [product.title]);
  await expect(getText(page, 'Couldn’t refresh')).toBeHidden();
});

test('a list of 10,000 offers mounts under 60 rows', async ({ testServer, openApp }) => {
  const { merchant, customer } = await createOrderFixture(testServer);
  await insertProducts(testServer, merchant.shop, 10_000);
  const page = await openApp({ account: customer });
  await getButton(page, 'Car shops').click();
  await getText(page, 'Part 2', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getText(page, /^Part \d{3}$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  expect(await getOfferRows(page).count()).toBeLessThan(60);
});

test('a list under an offer’s page mounts no further rows', async ({ testServer, openApp }) => {
  const { merchant, customer } = await createOrderFixture(testServer);
  await insertProducts(testServer, merchant.shop, 300);
  const page = await openApp({ account: customer });
  await getButton(page, 'Car shops').click();

  await getText(page, 'Part 2', { exact: true }).click();

  await expect(getButton(page, 'Order')).toBeVisible();
  expect(await page.getByTestId('offer-row').count()).toBeLessThan(60);
});

test.describe('after an offline restart with over 200 offers', () => {
  async function restartOffline({ testServer, openApp }) {
    const { customer, eastMerchant } = await createTwoShopFixture(testServer);
    await insertProducts(testServer, eastMerchant.shop, 300);
    const page = await openApp({ account: customer });
    await searchFromHome(page, 'Part 300');
    await expectOfferTitles(page, ['Part 300']);
    await disconnectServer(page, testServer);
    await page.reload();
    return page;
  }

  test('the nearest offers still show', async ({ testServer, openApp }) => {
    const page = await restartOffline({ testServer, openApp });
    await getButton(page, 'Car shops').click();
    await expect(getText(page, 'Showing what was saved')).toBeVisible();
    await expect(getOfferRow(page, WEST_TITLE)).toBeInViewport();
  });

  test('reconnecting restores the rest', async ({ testServer, openApp }) => {
    const page = await restartOffline({ testServer, openApp });
    await searchFromHome(page, 'Part 300');
    await expect(getText(page, 'Nothing saved here yet')).toBeVisible();

    await reconnectServer(page, testServer);

    await expectOfferTitles(page, ['Part 300']);
  });
});
