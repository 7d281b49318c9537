import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { createAddress, createCar, registerCustomer } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

const RESOURCES = [
  {
    path: '/cars',
    createRecord: createCar,
    buildFields: (index) => ({ plate: `粤B${10_000 + index}` }),
    limitCode: 'CAR_LIMIT_REACHED',
  },
  {
    path: '/addresses',
    createRecord: createAddress,
    buildFields: (index) => ({ detail: `Unit ${index}` }),
    limitCode: 'ADDRESS_LIMIT_REACHED',
  },
];

for (const { path, createRecord, buildFields, limitCode } of RESOURCES) {
  async function registerOwner(recordCount) {
    const owner = await registerCustomer(testServer);
    const ids = [];
    for (let index = 0; index < recordCount; index += 1) {
      testServer.clock.advanceTime(1);
      ids.push((await createRecord(owner, buildFields(index))).id);
    }
    return { ...owner, ids };
  }

  async function listDefaultIds(api) {
    const { items } = await expectSuccess(api.get(`${path}?limit=100`));
    return items.filter((item) => item.isDefault).map((item) => item.id);
  }

  describe(path, () => {
    test('the first record is the default, even when created with isDefault false', async () => {
      const record = await createRecord(await registerOwner(0), { isDefault: false });
      assert.equal(record.isDefault, true);
    });

    test('a later record leaves the default unchanged', async () => {
      const { api, ids } = await registerOwner(2);
      assert.deepEqual(await listDefaultIds(api), [ids[0]]);
    });

    test('a record created as the default replaces the previous default', async () => {
      const owner = await registerOwner(1);
      const { id } = await createRecord(owner, { isDefault: true });
      assert.deepEqual(await listDefaultIds(owner.api), [id]);
    });

    test('an update moves the default', async () => {
      const { api, ids } = await registerOwner(2);
      await expectSuccess(api.patch(`${path}/${ids[1]}`, { isDefault: true }));
      assert.deepEqual(await listDefaultIds(api), [ids[1]]);
    });

    test('deleting the default promotes the oldest record', async () => {
      const { api, ids } = await registerOwner(4);
      await expectSuccess(api.delete(`${path}/${ids[0]}`));
      assert.deepEqual(await listDefaultIds(api), [ids[1]]);
    });

    test('unsetting the default promotes the oldest other record', async () => {
      const { api, ids } = await registerOwner(3);
      await expectSuccess(api.patch(`${path}/${ids[0]}`, { isDefault: false }));
      assert.deepEqual(await listDefaultIds(api), [ids[1]]);
    });

    test('the only record stays the default', async () => {
      const { api, ids } = await registerOwner(1);
      await expectSuccess(api.patch(`${path}/${ids[0]}`, { isDefault: false }));
      assert.deepEqual(await listDefaultIds(api), ids);
    });

    test('concurrent creates, updates and deletes leave exactly one default', async () => {
      const { api, ids } = await registerOwner(8);
      await Promise.all([
        ...ids.slice(0, 4).map((id) => expectSuccess(api.delete(`${path}/${id}`))),
        ...ids.slice(4).map((id) => expectSuccess(api.patch(`${path}/${id}`, { isDefault: true }))),
        ...[8, 9].map((index) => createRecord({ api }, { ...buildFields(index), isDefault: true })),
      ]);
      assert.equal((await listDefaultIds(api)).length, 1);
    });

    test('concurrent creates stop at 50 records', async () => {
      const owner = await registerOwner(0);
      const results = await Promise.allSettled(
        Array.from({ length: 53 }, (_, index) => createRecord(owner, buildFields(index))),
      );
      const failures = results.filter((result) => result.status === 'rejected');
      assert.equal(failures.length, 3);
      for (const { reason } of failures) assert.ok(reason.message.includes(limitCode));
    });

    test('pages run oldest first', async () => {
      const { api, ids } = await registerOwner(3);
      const { nextCursor } = await expectSuccess(api.get(`${path}?limit=2`));
      const { items } = await expectSuccess(api.get(`${path}?cursor=${nextCursor}`));
      assert.deepEqual(
        items.map((item) => item.id),
        [ids[2]],
      );
    });

    test('an empty update changes nothing', async () => {
      const owner = await registerOwner(0);
      const record = await createRecord(owner);
      assert.deepEqual(await expectSuccess(owner.api.patch(`${path}/${record.id}`, {})), record);
    });

    test('another account’s record answers 404', async () => {
      const { ids } = await registerOwner(1);
      const { api } = await registerOwner(0);
      for (const sendRequest of [api.get, api.patch, api.delete]) {
        await expectError(sendRequest(`${path}/${ids[0]}`), 404, 'NOT_FOUND');
      }
    });
  });
}
