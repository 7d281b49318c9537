import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate, countDaysBetween } from '@milepost/rules/chinaTime';
import { listCarReminders } from '@milepost/rules/reminders/carReminders';
import { getNextInspection } from '@milepost/rules/reminders/inspection';
import fc from 'fast-check';

const CAR = { registrationMonth: '2019-08', inspectionSetupDate: '2027-01-10' };

const carArbitrary = fc.tuple(fc.nat(15_000), fc.nat(10_000)).map(([dayOffset, ageInDays]) => {
  const registrationDate = addDaysToDate('2000-01-01', dayOffset);
  return {
    registrationMonth: registrationDate.slice(0, 7),
    inspectionSetupDate: addDaysToDate(registrationDate, ageInDays),
  };
});

function markDone(car) {
  return { ...car, inspectionCompletedDueDate: getNextInspection(car).dueDate };
}

test('years 2, 4 and 8 are mark-only; years 6, 10 and each later year are inspections', () => {
  let car = { registrationMonth: '2020-02', inspectionSetupDate: '2020-03-01' };
  for (const expectedCycle of [
    ['2022-02-28', true],
    ['2024-02-29', true],
    ['2026-02-28', false],
    ['2028-02-29', true],
    ['2030-02-28', false],
    ['2031-02-28', false],
    ['2032-02-29', false],
  ]) {
    const { dueDate, isMarkOnly } = getNextInspection(car);
    assert.deepEqual([dueDate, isMarkOnly], expectedCycle);
    car = markDone(car);
  }
});

test('the window of a January cycle opens on 1 November', () => {
  const inspection = getNextInspection({ ...CAR, registrationMonth: '2021-01' });
  assert.deepEqual([inspection.windowStartDate, inspection.dueDate], ['2026-11-01', '2027-01-31']);
});

test('a cycle that ends on the setup date is pending', () => {
  assert.equal(
    getNextInspection({ ...CAR, inspectionSetupDate: '2027-08-31' }).dueDate,
    '2027-08-31',
  );
});

test('a cycle that ended before the setup date is skipped', () => {
  assert.equal(
    getNextInspection({ ...CAR, inspectionSetupDate: '2027-09-01' }).dueDate,
    '2029-08-31',
  );
});

test('a cycle missed after the setup date is overdue', () => {
  assert.equal(listCarReminders(CAR, '2027-09-01')[0].status, 'overdue');
});

test('a custom date replaces the due date of its cycle', () => {
  assert.deepEqual(getNextInspection({ ...CAR, inspectionCustomDate: '2027-10-15' }), {
    dueDate: '2027-10-15',
    windowStartDate: '2027-08-01',
    isMarkOnly: true,
    isCustomDate: true,
  });
});

test('a custom date needs no registration month', () => {
  assert.equal(getNextInspection({ inspectionCustomDate: '2028-02-29' }).dueDate, '2028-02-29');
});

for (const inspectionCompletedDueDate of ['2027-05-01', '2027-10-15']) {
  test(`completing the custom date ${inspectionCompletedDueDate} completes its cycle`, () => {
    assert.equal(getNextInspection({ ...CAR, inspectionCompletedDueDate }).dueDate, '2029-08-31');
  });
}

test('the first due date is always within two years of the setup date', () => {
  const property = fc.property(carArbitrary, (car) => {
    const dayCount = countDaysBetween(car.inspectionSetupDate, getNextInspection(car).dueDate);
    return dayCount >= 0 && dayCount <= 731 + 30;
  });
  fc.assert(property, { seed: 1 });
});

test('the due date is always the last day of the registration month', () => {
  const property = fc.property(carArbitrary, (car) => {
    const { dueDate } = getNextInspection(car);
    assert.equal(dueDate.slice(5, 7), car.registrationMonth.slice(5));
    assert.match(addDaysToDate(dueDate, 1), /-01$/);
  });
  fc.assert(property, { seed: 1 });
});

test('marking a cycle done always advances by one or two years', () => {
  const property = fc.property(carArbitrary, (car) => {
    const dayCount = countDaysBetween(
      getNextInspection(car).dueDate,
      getNextInspection(markDone(car)).dueDate,
    );
    return [365, 366, 730, 731].includes(dayCount);
  });
  fc.assert(property, { seed: 1 });
});
