import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthSchema } from '@milepost/rules/fields/dates';
import { carSchema, historyEntryFormSchema } from '@milepost/rules/schemas/car';

for (const input of ['2019-08', '2019/8', '2019年8月', '２０１９．８', '201908']) {
  test(`the month "${input}" parses to 2019-08`, () => {
    assert.equal(monthSchema.parse(input), '2019-08');
  });
}

for (const input of ['2019', '2019-13', '2019-00', '08/19']) {
  test(`the month "${input}" is refused`, () => {
    assert.equal(monthSchema.safeParse(input).error.issues[0].params.messageCode, 'MONTH_INVALID');
  });
}

test('the car form accepts units and blank optional fields', () => {
  const form = { plate: '粤b12345', brand: '', year: '2019款', mileageKm: '68,400 公里' };
  assert.deepEqual(carSchema.parse(form), {
    plate: '粤B12345',
    brand: null,
    year: 2019,
    mileageKm: 68_400,
  });
});

test('the history form converts yuan to cents', () => {
  assert.equal(historyEntryFormSchema.parse({ title: 'Wash', costCents: '¥19.9' }).costCents, 1990);
});
