import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { createCarFixture } from '../support/carFixture.js';
import { registerApprovedMerchant } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);
// In UTC this is still the previous year.
testServer.clock.setTime('2027-01-01T00:30:00+08:00');
const merchant = await registerApprovedMerchant(testServer);

const createFixture = () => createCarFixture(testServer, merchant);

test('a completed order appears in the history', async () => {
  const { completeCarOrder, listHistory } = await createFixture();
  const order = await completeCarOrder(52_000);
  assert.deepEqual((await listHistory()).items, [
    {
      id: order.id,
      source: 'order',
      orderId: order.id,
      title: 'Oil change',
      shopName: 'Bayside Car Care',
      date: '2027-01-01',
      costCents: 10_000,
      mileageKm: 52_000,
      isService: false,
      kind: 'vehicle',
      imageKey: null,
    },
  ]);
});

test('an open order is absent from the history', async () => {
  const { placeCarOrder, listHistory } = await createFixture();
  await placeCarOrder();
  assert.deepEqual((await listHistory()).items, []);
});

test('pages merge orders and entries, newest first', async () => {
  const { addEntry, completeCarOrder, listHistory } = await createFixture();
  const earlierEntry = await addEntry();
  const order = await completeCarOrder();
  const laterEntry = await addEntry();
  const backdatedEntry = await addEntry({ date: '2026/6/1' });

  const firstPage = await listHistory('?limit=2');
  const secondPage = await listHistory(`?limit=2&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((item) => item.id),
    [laterEntry.id, order.id, earlierEntry.id, backdatedEntry.id],
  );
});

test('spend sums orders and entries by China year', async () => {
  const { addEntry, completeCarOrder, getCar } = await createFixture();
  await completeCarOrder();
  await addEntry({ date: '2026-12-31', costCents: 700 });
  await addEntry({ date: '2027-01-01', costCents: 50 });
  await addEntry();
  assert.deepEqual((await getCar()).spend, { thisYearCents: 10_050, totalCents: 10_750 });
});

test('an edit changes only the fields that it names', async () => {
  const { addEntry, updateEntry } = await createFixture();
  const entry = await addEntry({ costCents: 700, isService: true, shopName: 'Corner Garage' });
  const changes = { title: 'Brake pads', date: '2024-02-29', shopName: null };
  assert.deepEqual(await updateEntry(entry, changes), { ...entry, ...changes });
});

test('a future date is refused on create and on edit', async () => {
  const { api, historyPath, addEntry } = await createFixture();
  const { id } = await addEntry();
  const fields = { title: 'Wash', date: '2027-01-02' };
  await expectError(api.post(historyPath, fields), 400, 'HISTORY_DATE_IN_FUTURE');
  await expectError(api.patch(`${historyPath}/${id}`, fields), 400, 'HISTORY_DATE_IN_FUTURE');
});

test('correcting the mileage of an order’s entry leaves the order unchanged', async () => {
  const { completeCarOrder, updateEntry } = await createFixture();
  const order = await completeCarOrder(520_000);
  const entry = await updateEntry(order, { mileageKm: 52_000 });
  const { body } = await merchant.api.get(`/merchant/orders/${order.id}`);
  assert.deepEqual([entry.mileageKm, body.mileageKm], [52_000, 520_000]);
});

test('the cost of an order’s entry cannot be edited', async () => {
  const { api, historyPath, completeCarOrder } = await createFixture();
  const { id } = await completeCarOrder();
  await expectError(
    api.patch(`${historyPath}/${id}`, { costCents: 1 }),
    409,
    'HISTORY_ENTRY_FROM_ORDER',
  );
});

test('an order’s entry cannot be deleted', async () => {
  const { api, historyPath, completeCarOrder } = await createFixture();
  const { id } = await completeCarOrder();
  await expectError(api.delete(`${historyPath}/${id}`), 409, 'HISTORY_ENTRY_FROM_ORDER');
});

test('deleting a car with a history keeps its orders', async () => {
  const { api, carPath, addEntry, completeCarOrder, updateEntry } = await createFixture();
  const order = await completeCarOrder();
  await updateEntry(order, { isService: true });
  await addEntry();
  await expectSuccess(api.delete(carPath));
  assert.equal((await expectSuccess(api.get(`/orders/${order.id}`))).car.plate, '粤B12345');
});

test('another account’s history answers 404', async () => {
  const ownerFixture = await createFixture();
  const { id } = await ownerFixture.addEntry();
  const { api, historyPath } = await createFixture();
  const responses = [
    api.get(ownerFixture.historyPath),
    api.post(ownerFixture.historyPath, { title: 'Wash' }),
    api.delete(`${ownerFixture.historyPath}/${id}`),
    api.patch(`${historyPath}/${id}`, { title: 'Wash' }),
  ];
  await Promise.all(responses.map((response) => expectError(response, 404, 'NOT_FOUND')));
});
