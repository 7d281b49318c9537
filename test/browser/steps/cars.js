import { createCar, registerCustomer } from '../../support/factories.js';
import { getButton, getByTestId, getDialog, getInput } from '../support/locators.js';
import { openMeMenuItem } from './account.js';

/** Returns the cards of My cars or Addresses that contain `text`, or all of them. */
export function getRecordCards(page, text) {
  return getByTestId(page, 'record-card').filter({ hasText: text });
}

export function getHistoryEntries(page) {
  return getByTestId(page, 'history-entry');
}

export async function chooseMenuAction(page, recordName, actionTitle) {
  await getButton(page, `Options for ${recordName}`).click();
  await getButton(getDialog(page), actionTitle).click();
}

export async function deleteRecord(page, recordName) {
  await chooseMenuAction(page, recordName, 'Delete');
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
}

/** Saves the open car form with only `plate`. */
export async function submitCarForm(page, plate) {
  await getInput(page, 'Plate').fill(plate);
  await getButton(page, 'Save').click();
}

export async function openDefaultCar(page) {
  await openMeMenuItem(page, 'My cars');
  await getRecordCards(page, 'Default').click();
  await page.getByRole('heading', { name: 'Car details' }).waitFor();
}

/** Opens the detail of a new customer's only car, which has `carFields`. Returns the page. */
export async function openNewCustomerCar({ testServer, openApp }, carFields) {
  const customer = await registerCustomer(testServer);
  await createCar(customer, carFields);
  const page = await openApp({ account: customer });
  await openDefaultCar(page);
  return page;
}
