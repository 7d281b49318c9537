import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDaysToDate,
  countDaysBetween,
  createChinaInstant,
  getChinaDate,
  getChinaTime,
} from '@milepost/rules/chinaTime';
import { dateSchema } from '@milepost/rules/fields/dates';
import fc from 'fast-check';
import { testInvalidInputs, testValidInputs } from '../support/schemaTests.js';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2099-01-01'),
  noInvalidDate: true,
});

test('a China day ends at 16:00 UTC', () => {
  assert.equal(getChinaDate('2027-01-31T15:59:59.999Z'), '2027-01-31');
  assert.equal(getChinaDate('2027-01-31T16:00:00.000Z'), '2027-02-01');
});

test('a China date and time convert to their instant', () => {
  assert.equal(createChinaInstant('2027-02-01', '07:30').toISOString(), '2027-01-31T23:30:00.000Z');
});

test('the date and time of any instant agree with the Asia/Shanghai zone', () => {
  const property = fc.property(instants, (instant) => {
    // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
    const expected = instant.toLocaleString('sv-SE', { timeZone: 'Asia/Shanghai' }).slice(0, 16);
    assert.equal(`${getChinaDate(instant)} ${getChinaTime(instant)}`, expected);
  });
  fc.assert(property, { seed: 6 });
});

test('adding days includes a leap day', () => {
  assert.equal(addDaysToDate('2028-02-28', 2), '2028-03-01');
});

test('countDaysBetween is the inverse of addDaysToDate', () => {
  const property = fc.property(
    instants.map(getChinaDate),
    fc.integer({ min: -5000, max: 5000 }),
    (date, dayCount) => {
      assert.equal(countDaysBetween(date, addDaysToDate(date, dayCount)), dayCount);
    },
  );
  fc.assert(property, { seed: 7 });
});

testValidInputs('the date', dateSchema, [
  ['2027/1/31', '2027-01-31'],
  ['2027 年 1 月 31 日', '2027-01-31'],
  ['２０２７０１３１', '2027-01-31'],
  ['2027。1。31', '2027-01-31'],
  ['2027–01–31', '2027-01-31'],
  ['2028-02-29', '2028-02-29'],
]);

testInvalidInputs('the date', dateSchema, [
  ['', /required/],
  ['01/02/2027', /year first/],
  ['2027-02-29', /not in the calendar/],
  ['2027-13-01', /not in the calendar/],
]);
