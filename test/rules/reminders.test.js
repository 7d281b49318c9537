import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listCarReminders, listDueReminders } from '@milepost/rules/reminders/carReminders';

const SERVICED_CAR = {
  mileageKm: 50_000,
  maintenanceIntervalKm: 5000,
  maintenanceIntervalMonths: 6,
  maintenanceBaseline: { date: '2027-01-10', mileageKm: 50_000 },
};

test('a car without reminder settings has no reminders', () => {
  assert.deepEqual(listCarReminders({ mileageKm: 100 }, '2027-01-10'), []);
});

for (const [today, remainingDays, status] of [
  ['2028-01-30', 31, 'ok'],
  ['2028-01-31', 30, 'dueSoon'],
  ['2028-02-29', 1, 'dueSoon'],
  ['2028-03-01', 0, 'dueSoon'],
  ['2028-03-02', -1, 'overdue'],
]) {
  test(`insurance that ends on 2028-03-01 is ${status} on ${today}`, () => {
    const [reminder] = listCarReminders({ insuranceEndDate: '2028-03-01' }, today);
    assert.deepEqual([reminder.remainingDays, reminder.status], [remainingDays, status]);
  });
}

for (const [mileageKm, today, expectedStatus] of [
  [54_499, '2027-02-01', 'ok'],
  [54_500, '2027-02-01', 'dueSoon'],
  [55_000, '2027-02-01', 'dueSoon'],
  [55_001, '2027-02-01', 'overdue'],
  [50_000, '2027-06-10', 'dueSoon'],
  [54_800, '2027-07-11', 'overdue'],
]) {
  test(`maintenance is ${expectedStatus} at ${mileageKm} km on ${today}`, () => {
    assert.equal(listCarReminders({ ...SERVICED_CAR, mileageKm }, today)[0].status, expectedStatus);
  });
}

for (const [date, monthCount, expectedDueDate] of [
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2028-02-29', 48, '2032-02-29'],
  ['2027-03-31', 1, '2027-04-30'],
]) {
  test(`${monthCount} months after a service on ${date} is ${expectedDueDate}`, () => {
    const car = {
      maintenanceIntervalMonths: monthCount,
      maintenanceBaseline: { date, mileageKm: null },
    };
    assert.equal(listCarReminders(car, date)[0].dueDate, expectedDueDate);
  });
}

test('an unknown mileage has no remaining distance', () => {
  const [reminder] = listCarReminders({ ...SERVICED_CAR, mileageKm: null }, '2027-02-01');
  assert.equal(reminder.remainingKm, null);
});

test('due reminders of all cars are listed most urgent first', () => {
  const cars = [
    { id: 'first', insuranceEndDate: '2027-02-21', ...SERVICED_CAR, mileageKm: 54_950 },
    { id: 'second', insuranceEndDate: '2027-01-31', ...SERVICED_CAR },
  ];
  assert.deepEqual(
    listDueReminders(cars, '2027-02-01').map(({ car, type }) => `${car.id} ${type}`),
    ['second insurance', 'first maintenance', 'first insurance'],
  );
});
