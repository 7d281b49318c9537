import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDistanceNearer } from '@milepost/rules/reminders/carReminders';
import { getRenewedEndDate } from '@milepost/rules/reminders/insurance';
import { mapReminderFields, reminderFormSchemas } from '@milepost/rules/schemas/reminder';

for (const [endDate, today, expectedDate] of [
  ['2027-01-31', '2027-01-08', '2028-01-31'],
  ['2027-01-31', '2027-03-01', '2028-01-31'],
  ['2028-02-29', '2028-02-01', '2029-02-28'],
  ['2024-02-29', '2027-06-01', '2028-02-29'],
]) {
  test(`a policy that ends on ${endDate}, renewed on ${today}, ends on ${expectedDate}`, () => {
    assert.equal(getRenewedEndDate(endDate, today), expectedDate);
  });
}

for (const [type, schema] of Object.entries(reminderFormSchemas)) {
  test(`a blank ${type} form has one error`, () => {
    const blankValues = mapReminderFields(type, () => '');
    assert.equal(schema.safeParse(blankValues).error.issues.length, 1);
  });
}

test('a maintenance form needs only one interval', () => {
  const values = { maintenanceIntervalKm: '', maintenanceIntervalMonths: '6' };
  assert.deepEqual(reminderFormSchemas.maintenance.parse(values), {
    maintenanceIntervalKm: null,
    maintenanceIntervalMonths: 6,
  });
});

for (const [remainingDays, remainingKm, expected] of [
  [100, 300, true],
  [-2, 300, false],
  [null, 4000, true],
  [10, null, false],
]) {
  test(`isDistanceNearer is ${expected} for ${remainingDays} days and ${remainingKm} km`, () => {
    assert.equal(isDistanceNearer({ remainingDays, remainingKm }), expected);
  });
}
