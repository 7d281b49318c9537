import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getNextInspection } from '@milepost/rules/reminders/inspection';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { createCar, registerCustomer } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);
beforeEach(() => testServer.clock.setTime('2027-08-31T23:55:00+08:00'));

const NEXT_DAY = '2027-09-01T00:05:00+08:00';

async function registerCarOwner(carFields) {
  const owner = await registerCustomer(testServer);
  const car = await createCar(owner, carFields);
  const updateCar = (changes) => expectSuccess(owner.api.patch(`/cars/${car.id}`, changes));
  return { ...owner, car, updateCar };
}

test('a car needs only a plate', async () => {
  const { api } = await registerCustomer(testServer);
  const { status, body } = await api.post('/cars', { plate: '粤b·12345' });
  assert.deepEqual([status, body.plate, body.mileageKm], [201, '粤B12345', null]);
});

for (const plate of ['粤b·12345', '粤B 12345', '粤Ｂ１２３４５']) {
  test(`${plate} is a duplicate of 粤B12345`, async () => {
    const { api } = await registerCarOwner();
    const error = await expectError(api.post('/cars', { plate }), 409, 'PLATE_ALREADY_SAVED');
    assert.deepEqual(error.fields, { plate: 'Plate already saved' });
  });
}

test('an edit to a saved plate is refused and changes nothing', async () => {
  const { api } = await registerCarOwner();
  const car = await createCar({ api }, { plate: '粤B54321' });
  const changes = { plate: '粤b 12345', isDefault: true };
  await expectError(api.patch(`/cars/${car.id}`, changes), 409, 'PLATE_ALREADY_SAVED');
  assert.deepEqual(await expectSuccess(api.get(`/cars/${car.id}`)), car);
});

test('two accounts can save the same plate', async () => {
  const [first, second] = await Promise.all([registerCarOwner(), registerCarOwner()]);
  assert.equal(first.car.plate, second.car.plate);
});

test('the letter O is refused with a message that names the digit 0', async () => {
  const { api } = await registerCustomer(testServer);
  const error = await expectError(api.post('/cars', { plate: '粤B1234O' }), 400, 'INVALID_INPUT');
  assert.equal(error.message, 'Plate: Plates use the digit 0, not the letter O');
});

test('a blank date clears the insurance reminder', async () => {
  const { car, updateCar } = await registerCarOwner({ insuranceEndDate: '2028年2月29日' });
  const updatedCar = await updateCar({ insuranceEndDate: '' });
  assert.deepEqual([car.insuranceEndDate, updatedCar.insuranceEndDate], ['2028-02-29', null]);
});

test('a future registration month is refused', async () => {
  const { api, car } = await registerCarOwner();
  const response = api.patch(`/cars/${car.id}`, { registrationMonth: '2027-09' });
  await expectError(response, 400, 'REGISTRATION_MONTH_IN_FUTURE');
});

test('resending the registration month keeps a missed inspection pending', async () => {
  const { updateCar } = await registerCarOwner({ registrationMonth: '2019-08' });
  testServer.clock.setTime(NEXT_DAY);
  const car = await updateCar({ registrationMonth: '2019/8' });
  assert.equal(getNextInspection(car).dueDate, '2027-08-31');
});

test('marking a custom inspection date done returns to the schedule', async () => {
  const { updateCar } = await registerCarOwner({
    registrationMonth: '2019-08',
    inspectionCustomDate: '2027-09-20',
  });
  const car = await updateCar({ inspectionCompletedDueDate: '2027-09-20' });
  assert.equal(getNextInspection(car).dueDate, '2029-08-31');
});

test('another registration month starts a new schedule', async () => {
  const { updateCar } = await registerCarOwner({ registrationMonth: '2019-08' });
  await updateCar({ inspectionCompletedDueDate: '2027-08-31' });
  const car = await updateCar({ registrationMonth: '2019-11' });
  assert.equal(getNextInspection(car).dueDate, '2027-11-30');
});

test('changing a maintenance interval keeps the baseline', async () => {
  const { updateCar } = await registerCarOwner({ maintenanceIntervalMonths: 6 });
  testServer.clock.setTime(NEXT_DAY);
  const car = await updateCar({ maintenanceIntervalMonths: 12 });
  assert.equal(car.maintenanceBaseline.date, '2027-08-31');
});

test('clearing and setting the maintenance interval starts a new baseline', async () => {
  const { updateCar } = await registerCarOwner({ maintenanceIntervalMonths: 6 });
  await updateCar({ maintenanceIntervalMonths: null });
  testServer.clock.setTime(NEXT_DAY);
  const car = await updateCar({ maintenanceIntervalMonths: 6 });
  assert.equal(car.maintenanceBaseline.date, '2027-09-01');
});
