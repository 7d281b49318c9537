import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  signInAdministrator,
  uploadPhoto,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);
const administrator = await signInAdministrator(testServer);
const customer = await registerCustomer(testServer);
const merchant = await registerApprovedMerchant(testServer);

function postNews(fields) {
  return administrator.api.post('/admin/news', { title: 'Winter check', body: 'Free.', ...fields });
}

function createNews(fields) {
  return expectSuccess(postNews(fields));
}

function getTimestampIn(durationMs) {
  return new Date(testServer.clock.now().getTime() + durationMs).toISOString();
}

async function listNewsIds() {
  const { items } = await expectSuccess(customer.api.get('/news?limit=100'));
  return items.map((item) => item.id);
}

async function getVisibility({ id }) {
  const { items } = await expectSuccess(administrator.api.get('/admin/news?limit=100'));
  return {
    status: items.find((item) => item.id === id).status,
    isListed: (await listNewsIds()).includes(id),
    httpStatus: (await customer.api.get(`/news/${id}`)).status,
  };
}

const PUBLISHED_VISIBILITY = { status: 'Published', isListed: true, httpStatus: 200 };

test('news without a publication time is published at once', async () => {
  assert.deepEqual(await getVisibility(await createNews()), PUBLISHED_VISIBILITY);
});

test('the list carries each body verbatim', async () => {
  const body = '<script>alert(1)</script>\n\n第二段 🚗';
  const { id } = await createNews({ body });
  const { items } = await expectSuccess(customer.api.get('/news'));
  assert.equal(items.find((item) => item.id === id).body, body);
});

test('the list is ordered by publication time, newest first', async () => {
  const newer = await createNews({ publishedAt: '2001-01-02T08:00:00+08:00' });
  const older = await createNews({ publishedAt: '2001-01-01T00:00:00Z' });
  assert.deepEqual((await listNewsIds()).slice(-2), [newer.id, older.id]);
});

test('scheduled news is hidden until its publication time', async () => {
  const news = await createNews({ publishedAt: getTimestampIn(5 * MINUTE_MS) });
  assert.deepEqual(await getVisibility(news), {
    status: 'Scheduled',
    isListed: false,
    httpStatus: 404,
  });
  testServer.clock.setTime(news.publishedAt);
  assert.deepEqual(await getVisibility(news), PUBLISHED_VISIBILITY);
});

test('clearing the publication time publishes scheduled news', async () => {
  const news = await createNews({ publishedAt: getTimestampIn(5 * MINUTE_MS) });
  await expectSuccess(administrator.api.patch(`/admin/news/${news.id}`, { publishedAt: null }));
  assert.deepEqual(await getVisibility(news), PUBLISHED_VISIBILITY);
});

test('withdrawn news is hidden until it is restored', async () => {
  const news = await createNews();
  await expectSuccess(administrator.api.delete(`/admin/news/${news.id}`));
  assert.deepEqual(await getVisibility(news), {
    status: 'Withdrawn',
    isListed: false,
    httpStatus: 404,
  });
  await expectSuccess(administrator.api.post(`/admin/news/${news.id}/publish`));
  assert.deepEqual(await getVisibility(news), PUBLISHED_VISIBILITY);
});

test('an edit can set each type of link, or none', async () => {
  const { id } = await createNews();
  const coupon = await publishCoupon(merchant);
  const product = await publishProduct(merchant);
  for (const link of [
    { type: 'product', id: product.id },
    { type: 'coupon', id: coupon.id },
    { type: 'category', kind: 'insurance' },
    null,
  ]) {
    await expectSuccess(administrator.api.patch(`/admin/news/${id}`, { link }));
    assert.deepEqual((await customer.api.get(`/news/${id}`)).body.link, link);
  }
});

test('an administrator reads the title of the linked offer', async () => {
  const product = await publishProduct(merchant, { title: 'Tyre rotation' });
  const { id } = await createNews({ link: { type: 'product', id: product.id } });
  const news = await expectSuccess(administrator.api.get(`/admin/news/${id}`));
  assert.equal(news.linkTitle, 'Tyre rotation');
});

test('a link to an unknown offer is refused', async () => {
  await expectError(
    postNews({ link: { type: 'product', id: randomUUID() } }),
    400,
    'NEWS_LINK_TARGET_UNKNOWN',
  );
});

for (const fields of [
  { link: { type: 'url' } },
  { link: { type: 'category' } },
  { publishedAt: '2027-01-31T09:00' },
  { publishedAt: '0000-01-01T00:00:00Z' },
]) {
  test(`${JSON.stringify(fields)} is invalid input`, async () => {
    await expectError(postNews(fields), 400, 'INVALID_INPUT');
  });
}

test('a cover uploaded by someone else is refused on create and on edit', async () => {
  const fields = { coverKey: await uploadPhoto(merchant) };
  const { id } = await createNews();
  await expectError(postNews(fields), 400, 'PHOTO_NOT_UPLOADED');
  await expectError(
    administrator.api.patch(`/admin/news/${id}`, fields),
    400,
    'PHOTO_NOT_UPLOADED',
  );
});

test('another administrator can edit news and keep its cover', async () => {
  const coverKey = await uploadPhoto(administrator);
  const news = await createNews({ coverKey });
  const { api } = await signInAdministrator(testServer);
  await expectSuccess(api.patch(`/admin/news/${news.id}`, { title: 'Spring check', coverKey }));
  const editedNews = await expectSuccess(api.get(`/admin/news/${news.id}`));
  assert.deepEqual(editedNews, { ...news, title: 'Spring check', updatedAt: editedNews.updatedAt });
});

test('a customer cannot use the administrator’s list', async () => {
  await expectError(customer.api.get('/admin/news'), 403, 'WRONG_ROLE');
});
