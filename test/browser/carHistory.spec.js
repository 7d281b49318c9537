import { expectSuccess } from '../support/apiClient.js';
import {
  createCar,
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import {
  chooseMenuAction,
  deleteRecord,
  getHistoryEntries,
  openDefaultCar,
  openNewCustomerCar,
} from './steps/cars.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getInput, getText } from './support/locators.js';
import { disconnectServer } from './support/network.js';

async function registerCustomerWithEntry(testServer) {
  const customer = await registerCustomer(testServer);
  const car = await createCar(customer);
  const entry = { title: 'New tyres', costCents: 160_000 };
  await expectSuccess(customer.api.post(`/cars/${car.id}/history`, entry));
  return customer;
}

async function registerCustomerWithCompletedOrder(testServer) {
  const customer = await registerCustomer(testServer);
  const car = await createCar(customer, { mileageKm: 51_000 });
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, { kind: 'vehicle', title: 'Oil change' });
  const order = await placeOrder(customer, product, { carId: car.id });
  await fulfilOrder(merchant, order, { mileageKm: 520_000 });
  return customer;
}

test('an added entry counts towards the spend and the mileage', async ({ testServer, openApp }) => {
  const page = await openNewCustomerCar({ testServer, openApp });
  await getButton(page, 'Add an entry').click();
  await getInput(page, 'What was done').fill('Wiper blades');
  await getInput(page, 'Cost').fill('¥19.9');
  await getInput(page, 'Mileage').fill('68,400');
  await getButton(page, 'Save').click();

  await expect(getHistoryEntries(page)).toHaveText([/Wiper blades¥19\.90/]);
  await expect(getByTestId(page, 'car-spend')).toContainText('¥19.90In all');
  await expect(getByTestId(page, 'car-description')).toContainText('68,400 km');
});

test('the owner edits an entry', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerCustomerWithEntry(testServer) });
  await openDefaultCar(page);
  await getHistoryEntries(page).click();
  await getInput(page, 'What was done').fill('Winter tyres');
  await getButton(page, 'Save').click();

  await expect(getHistoryEntries(page)).toHaveText([/Winter tyres¥1,600\.00/]);
});

test('the owner deletes an entry', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerCustomerWithEntry(testServer) });
  await openDefaultCar(page);
  await deleteRecord(page, 'New tyres');

  await expect(getText(page, 'No history yet')).toBeVisible();
});

test('the entry of an order opens that order', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerCustomerWithCompletedOrder(testServer) });
  await openDefaultCar(page);
  await getHistoryEntries(page).click();

  await expect(getByTestId(page, 'order-status')).toContainText('Completed');
});

test('the owner corrects the mileage that a shop mistyped', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerCustomerWithCompletedOrder(testServer) });
  await openDefaultCar(page);
  await chooseMenuAction(page, 'Oil change', 'Edit');
  await getInput(page, 'Mileage').fill('52000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save 52,000 km').click();

  await expect(getByTestId(page, 'car-description')).toContainText('52,000 km');
});

test('the history of a car that was never opened reads offline', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerCustomerWithEntry(testServer) });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('New tyres'));
  await disconnectServer(page, testServer);
  await page.reload();
  await openDefaultCar(page);

  await expect(getText(page, 'Offline', { exact: true })).toBeVisible();
  await expect(getHistoryEntries(page)).toHaveText([/New tyres/]);
});
