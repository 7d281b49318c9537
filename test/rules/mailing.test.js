import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateMailingFeeCents, listPickupSlots } from '@milepost/rules/mailing';
import { mailingFeeFormSchema, weightKgSchema } from '@milepost/rules/schemas/mailing';
import fc from 'fast-check';

for (const [parcelType, weightKg, expectedCents] of [
  ['document', 0.1, 1000],
  ['document', 1, 1000],
  ['document', 1.01, 1200],
  ['package', 2.4, 1700],
  ['package', 30, 7100],
]) {
  test(`a ${parcelType} of ${weightKg} kg costs ${expectedCents} cents`, () => {
    assert.equal(calculateMailingFeeCents({ parcelType, weightKg }), expectedCents);
  });
}

test('a weight is parsed as people type it', () => {
  for (const input of [2.4, '2.40', ' 2.4 kg', '２．４ＫＧ', '2。4公斤']) {
    assert.equal(weightKgSchema.parse(input), 2.4);
  }
});

test('a weight that is out of range, ambiguous or in another unit is refused', () => {
  for (const input of [0.09, 30.001, '2,4', '5斤', '20g']) {
    assert.equal(weightKgSchema.safeParse(input).success, false, `Accepted ${input}`);
  }
});

test('a fee typed in yuan is parsed to cents', () => {
  assert.deepEqual(mailingFeeFormSchema.parse({ feeCents: '¥19.9' }), { feeCents: 1990 });
});

test('a slot is no longer offered once it has started', () => {
  const [firstSlot] = listPickupSlots('2027-01-31T17:00:00+08:00');
  assert.deepEqual(firstSlot, {
    pickupAt: '2027-02-01T01:00:00.000Z',
    date: '2027-02-01',
    startTime: '09:00',
    endTime: '11:00',
  });
});

test('at any instant there are 35 slots, all in the future', () => {
  const nowArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });
  const property = fc.property(nowArbitrary, (nowMs) => {
    const slots = listPickupSlots(nowMs);
    assert.equal(slots.length, 35);
    assert.ok(slots.every((slot) => Date.parse(slot.pickupAt) > nowMs));
  });
  fc.assert(property, { seed: 35 });
});
