import { expectSuccess } from '../support/apiClient.js';
import { createCar, registerCustomer } from '../support/factories.js';
import { openMeMenuItem } from './steps/account.js';
import {
  chooseMenuAction,
  deleteRecord,
  getRecordCards,
  openNewCustomerCar,
  submitCarForm,
} from './steps/cars.js';
import { expect, test } from './support/fixtures.js';
import {
  getButton,
  getByTestId,
  getDialog,
  getInput,
  getText,
  getToast,
} from './support/locators.js';

async function openCars({ testServer, openApp }, savedPlates = []) {
  const customer = await registerCustomer(testServer);
  for (const plate of savedPlates) await createCar(customer, { plate });
  const page = await openApp({ account: customer });
  await openMeMenuItem(page, 'My cars');
  return { page, customer };
}

async function openCarForm(fixtures, savedPlates) {
  const { page, customer } = await openCars(fixtures, savedPlates);
  await getButton(page, 'Add a car').click();
  return { page, customer };
}

async function chooseOption(page, name) {
  await getDialog(page).getByRole('radio', { name }).click();
  await expect(getDialog(page)).toBeHidden();
}

async function submitMileage(page, mileageText) {
  await getButton(page, 'Update mileage').click();
  await getInput(page, 'Mileage').fill(mileageText);
  await getButton(page, 'Save').click();
}

test('Acceptance 1: new customer, no data, adds a car', async ({ testServer, openApp }) => {
  const { page } = await openCarForm({ testServer, openApp });
  await submitCarForm(page, '粤B12345');

  await expect(getRecordCards(page)).toHaveText([/粤B·12345.*Default/]);
});

test('Acceptance 2: duplicate plate', async ({ testServer, openApp }) => {
  const { page, customer } = await openCarForm({ testServer, openApp }, ['粤B12345']);
  await submitCarForm(page, '粤B12345');

  await expect(getToast(page)).toContainText('Plate already saved');
  await expect(getInput(page, 'Plate')).toHaveValue('B12345');
  expect((await expectSuccess(customer.api.get('/cars'))).items).toHaveLength(1);
});

test('every spelling of a saved plate is refused on edit', async ({ testServer, openApp }) => {
  const { page } = await openCars({ testServer, openApp }, ['粤B12345', '川A12345D']);
  await chooseMenuAction(page, '川A·12345D', 'Edit');

  for (const plate of ['粤b·12345', '粤B 12345', '粤Ｂ１２３４５', 'b-12345']) {
    const responsePromise = page.waitForResponse(
      (response) => response.request().method() === 'PATCH',
    );
    await submitCarForm(page, plate);
    expect(await (await responsePromise).json()).toMatchObject({ code: 'PLATE_ALREADY_SAVED' });
    await expect(getByTestId(page, 'plate-preview')).toHaveText('粤B·12345');
  }
});

test('the letter O gets a message about the digit 0', async ({ testServer, openApp }) => {
  const { page } = await openCarForm({ testServer, openApp });
  await submitCarForm(page, '粤B1234O');

  await expect(getText(page, 'Plates use the digit 0, not the letter O')).toBeVisible();
});

test('a plate with Chinese characters needs no Chinese keyboard', async ({
  testServer,
  openApp,
}) => {
  const { page } = await openCarForm({ testServer, openApp });
  await getButton(page, 'Province, 粤').click();
  await chooseOption(page, 'Sichuan');
  await getButton(page, /^Ends in/).click();
  await chooseOption(page, 'Learner');
  await getInput(page, 'Plate').pressSequentially('a1234');
  await getButton(page, 'Save').click();

  await expect(getRecordCards(page, '川A·1234学')).toBeVisible();
});

for (const { searchText, optionName, expectedBrand } of [
  { searchText: 'fengtian', optionName: 'Toyota', expectedBrand: 'Toyota' },
  { searchText: 'Lotus', optionName: 'Use “Lotus”', expectedBrand: 'Lotus' },
]) {
  test(`searching brands for "${searchText}" saves ${expectedBrand}`, async ({
    testServer,
    openApp,
  }) => {
    const { page } = await openCarForm({ testServer, openApp });
    await getButton(page, /^Brand,/).click();
    await page.getByRole('searchbox').fill(searchText);
    await chooseOption(page, optionName);
    await submitCarForm(page, '粤Z1234港');

    await expect(getRecordCards(page, '粤Z·1234港')).toContainText(expectedBrand);
  });
}

test('another car can become the default', async ({ testServer, openApp }) => {
  const { page } = await openCars({ testServer, openApp }, ['粤B12345', '粤BA00001']);
  await chooseMenuAction(page, '粤B·A00001', 'Set as default');

  await expect(getRecordCards(page, 'Default')).toHaveText([/粤B·A00001/]);
});

test('deleting the default car from its detail promotes the oldest', async ({
  testServer,
  openApp,
}) => {
  const { page } = await openCars({ testServer, openApp }, ['粤B12345', '粤BA00001', '川A12345D']);
  await getRecordCards(page, 'Default').click();
  await expect(page.getByRole('heading', { name: 'Car details' })).toBeVisible();
  await deleteRecord(page, '粤B·12345');

  await expect(getRecordCards(page, 'Default')).toHaveText([/粤B·A00001/]);
  await expect(getRecordCards(page)).toHaveCount(2);
});

test('a higher mileage saves in one step', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar({ testServer, openApp }, { mileageKm: 52_000 });
  await submitMileage(page, '68,400');

  await expect(getDialog(page)).toBeHidden();
  await expect(getByTestId(page, 'car-description')).toContainText('68,400 km');
});

test('a confirmed lower mileage corrects the service reminder', async ({ testServer, openApp }) => {
  const carFields = { mileageKm: 51_000, maintenanceIntervalKm: 5000 };
  const page = await openNewCustomerCar({ testServer, openApp }, carFields);
  await submitMileage(page, '520000');
  await expect(getDialog(page)).toBeHidden();
  await expect(getByTestId(page, 'maintenance-tile')).toContainText('overdue');

  await submitMileage(page, '52000');
  await getButton(page, 'Save 52,000 km').click();

  await expect(getByTestId(page, 'maintenance-tile')).toContainText('in 4,000 km');
});

test('the car form also asks before saving a lower mileage', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar({ testServer, openApp }, { mileageKm: 520_000 });
  await chooseMenuAction(page, '粤B·12345', 'Edit');
  await getInput(page, 'Mileage').fill('52000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save 52,000 km').click();

  await expect(getByTestId(page, 'car-description')).toContainText('52,000 km');
});
