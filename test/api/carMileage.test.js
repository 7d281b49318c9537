import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deriveMaintenanceBaseline } from '@milepost/server/cars/mileage';
import { createCarFixture } from '../support/carFixture.js';
import { registerApprovedMerchant } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);
testServer.clock.setTime('2027-03-10T10:00:00+08:00');
const merchant = await registerApprovedMerchant(testServer);

function createFixture(mileageKm) {
  return createCarFixture(testServer, merchant, { mileageKm, maintenanceIntervalKm: 5000 });
}

test('the mileage follows a higher reading from a redemption', async () => {
  const { completeCarOrder, getCar } = await createFixture(50_000);
  await completeCarOrder(52_000);
  assert.equal((await getCar()).mileageKm, 52_000);
});

test('the mileage follows the highest entry', async () => {
  const { addEntry, getCar } = await createFixture(50_000);
  await addEntry({ mileageKm: 51_000 });
  await addEntry({ mileageKm: 30_000, date: '2025-05-01' });
  assert.equal((await getCar()).mileageKm, 51_000);
});

test('a deleted typo stops counting, even after a form resent it', async () => {
  const { addEntry, deleteEntry, getCar, updateCar } = await createFixture(50_000);
  const entry = await addEntry({ mileageKm: 520_000 });
  await updateCar({ brand: 'BYD', mileageKm: 520_000 });
  await deleteEntry(entry);
  assert.equal((await getCar()).mileageKm, 50_000);
});

for (const [correctedKm, expectedKm] of [
  [52_000, 52_000],
  [null, 50_000],
]) {
  test(`a shop’s typo corrected to ${correctedKm} stops counting`, async () => {
    const { completeCarOrder, getCar, updateEntry } = await createFixture(50_000);
    await updateEntry(await completeCarOrder(520_000), { mileageKm: correctedKm });
    assert.equal((await getCar()).mileageKm, expectedKm);
  });
}

test('the owner’s lower update supersedes earlier readings', async () => {
  const { completeCarOrder, updateCar } = await createFixture(50_000);
  await completeCarOrder(520_000);
  assert.equal((await updateCar({ mileageKm: '52,000' })).mileageKm, 52_000);
});

test('editing the title of a superseded entry does not restore its reading', async () => {
  const { addEntry, getCar, updateCar, updateEntry } = await createFixture(50_000);
  const entry = await addEntry({ mileageKm: 520_000 });
  await updateCar({ mileageKm: 52_000 });
  await updateEntry(entry, { title: 'Brake pads', mileageKm: 520_000 });
  assert.equal((await getCar()).mileageKm, 52_000);
});

test('the owner can clear the mileage', async () => {
  const { updateCar } = await createFixture(50_000);
  assert.equal((await updateCar({ mileageKm: null })).mileageKm, null);
});

for (const [scenario, [initialKm, ...updates], expectedKm] of [
  ['stays at the setup mileage as the car is driven', [50_000, 52_000, 54_600], 50_000],
  ['is the first reading when the mileage was unknown', [null, 52_000, 54_600], 52_000],
  ['follows the correction of an extra digit', [520_000, 52_000, 56_600], 52_000],
  ['ignores a later typo that was too high', [50_000, 520_000, 52_000], 50_000],
  ['ignores a later typo that was too low', [50_000, 5200, 52_000], 50_000],
]) {
  test(`without a service, the baseline ${scenario}`, async () => {
    const { getCar, updateCar } = await createFixture(initialKm);
    for (const mileageKm of updates) await updateCar({ mileageKm });
    assert.equal((await getCar()).maintenanceBaseline.mileageKm, expectedKm);
  });
}

test('a correction still applies after the car is driven past the typo', () => {
  const events = [
    ['2027-01-01', 58_000],
    ['2027-01-02', 53_000],
    ['2027-06-01', 58_100],
  ].map(([date, mileageKm]) => {
    const occurredAt = new Date(date);
    return { isMileageUpdate: true, mileageKm, occurredAt, mileageRecordedAt: occurredAt };
  });
  assert.equal(deriveMaintenanceBaseline(events, events[0].occurredAt).mileageKm, 53_000);
});

test('an order marked as a service restarts the baseline', async () => {
  const { completeCarOrder, getCar, updateEntry } = await createFixture(50_000);
  await updateEntry(await completeCarOrder(54_800), { isService: true });
  assert.deepEqual((await getCar()).maintenanceBaseline, {
    date: '2027-03-10',
    mileageKm: 54_800,
    isService: true,
  });
});

test('the baseline is the service with the latest date', async () => {
  const { addEntry, getCar } = await createFixture(50_000);
  const latestService = { date: '2026-11-30', mileageKm: 47_000, isService: true };
  await addEntry(latestService);
  await addEntry({ date: '2026-05-31', mileageKm: 42_000, isService: true });
  assert.deepEqual((await getCar()).maintenanceBaseline, latestService);
});

test('a service without a reading uses the car’s mileage at that time', async () => {
  const { addEntry, updateCar } = await createFixture(50_000);
  await updateCar({ mileageKm: 54_800 });
  await addEntry({ isService: true });
  assert.equal((await updateCar({ mileageKm: 56_000 })).maintenanceBaseline.mileageKm, 54_800);
});

test('the owner’s lower update corrects a typo in the latest service', async () => {
  const { addEntry, updateCar } = await createFixture(50_000);
  await addEntry({ mileageKm: 520_000, isService: true });
  await updateCar({ mileageKm: 52_000 });
  assert.equal((await updateCar({ mileageKm: 56_600 })).maintenanceBaseline.mileageKm, 52_000);
});
