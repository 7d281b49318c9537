import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAxisTicks } from '@milepost/rules/chartAxis';
import fc from 'fast-check';

test('an axis without data has one interval', () => {
  assert.deepEqual(listAxisTicks(0, 1000), [0, 1000]);
});

test('the step is rounded up to 1, 2 or 5 times a power of ten', () => {
  assert.deepEqual(listAxisTicks(11_940, 1000), [0, 5000, 10_000, 15_000]);
});

test('at most five integer ticks cover any maximum', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e12 }), (maxValue) => {
    const ticks = listAxisTicks(maxValue, 1);
    assert.ok(ticks.length <= 5);
    assert.ok(ticks.every(Number.isInteger));
    assert.ok(ticks.at(-1) >= maxValue);
  });
  fc.assert(property, { seed: 1 });
});
