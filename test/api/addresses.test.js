import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { createAddress, registerCustomer } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);
const customer = await registerCustomer(testServer);

async function updatePinnedAddress(changes) {
  const { id } = await createAddress(customer, { lat: 22.54, lng: 113.95 });
  return customer.api.patch(`/addresses/${id}`, changes);
}

test('the region is in the language of the request', async () => {
  const { id, region } = await createAddress(customer);
  const { body } = await customer.api.get(`/addresses/${id}`, { 'accept-language': 'zh-CN' });
  assert.deepEqual([region, body.region], ['Nanshan, Shenzhen, Guangdong', '广东省深圳市南山区']);
});

test('a contact phone is stored without separators', async () => {
  const address = await createAddress(customer, { contactPhone: '0755-1234 5678' });
  assert.equal(address.contactPhone, '075512345678');
});

test('an update of other fields keeps the pin', async () => {
  const { lat, lng } = await expectSuccess(updatePinnedAddress({ detail: 'Unit 503' }));
  assert.deepEqual([lat, lng], [22.54, 113.95]);
});

test('null coordinates remove the pin', async () => {
  const { lat, lng } = await expectSuccess(updatePinnedAddress({ lat: null, lng: null }));
  assert.deepEqual([lat, lng], [null, null]);
});

for (const [changes, expectedField] of [
  [{ lat: 22.5 }, 'lng'],
  [{ lat: null }, 'lat'],
  [{ lat: null, lng: 114 }, 'lat'],
  [{ regionCode: '440300' }, 'regionCode'],
]) {
  test(`${JSON.stringify(changes)} is refused with an error on ${expectedField}`, async () => {
    const { fields } = await expectError(updatePinnedAddress(changes), 400, 'INVALID_INPUT');
    assert.deepEqual(Object.keys(fields), [expectedField]);
  });
}
