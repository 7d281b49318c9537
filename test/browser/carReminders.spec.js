import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { openNewCustomerCar } from './steps/cars.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getInput } from './support/locators.js';

const COUNTDOWN_PATTERN = /in \d+ days/;

function getDueSoonDate() {
  return addDaysToDate(getChinaDate(Date.now()), 12);
}

function getYearAfter(date, yearCount) {
  return String(Number(date.slice(0, 4)) + yearCount);
}

test('an insurance end date starts a countdown', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar({ testServer, openApp });
  await getByTestId(page, 'insurance-tile').click();
  await getInput(page, 'Insurance end date').fill(getDueSoonDate());
  await getButton(page, 'Save').click();

  await expect(getByTestId(page, 'insurance-tile')).toContainText(COUNTDOWN_PATTERN);
});

test('renewing insurance takes one tap and can be undone', async ({ testServer, openApp }) => {
  const insuranceEndDate = getDueSoonDate();
  const page = await openNewCustomerCar({ testServer, openApp }, { insuranceEndDate });
  await getButton(page, 'Renewed for a year').click();
  await expect(getByTestId(page, 'insurance-tile')).toContainText(
    getYearAfter(insuranceEndDate, 1),
  );

  await getButton(page, 'Undo').click();
  await expect(getByTestId(page, 'insurance-tile')).toContainText(COUNTDOWN_PATTERN);
});

test('a renewal updates the open reminder form', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar(
    { testServer, openApp },
    { insuranceEndDate: '2090-05-20' },
  );
  await getByTestId(page, 'insurance-tile').click();
  await getButton(page, 'Renewed for a year').click();

  await expect(getInput(page, 'Insurance end date')).toHaveValue('2091-05-20');
});

test('an inspection marked as done moves to the next cycle', async ({ testServer, openApp }) => {
  const dueDate = getDueSoonDate();
  const registrationMonth = getYearAfter(dueDate, -6) + dueDate.slice(4, 7);
  const carFields = { registrationMonth, inspectionCustomDate: dueDate };
  const page = await openNewCustomerCar({ testServer, openApp }, carFields);
  await getButton(page, 'Mark as done').click();

  await expect(getByTestId(page, 'inspection-tile')).toContainText(getYearAfter(dueDate, 2));
});

test('a reminder can be turned off', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar({ testServer, openApp }, { maintenanceIntervalMonths: 6 });
  await getByTestId(page, 'maintenance-tile').click();
  await getButton(page, 'Turn off reminder').click();
  await getButton(page.getByRole('dialog'), 'Turn off reminder').click();

  await expect(getByTestId(page, 'maintenance-tile')).toContainText('Set up');
});
