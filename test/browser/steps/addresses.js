import { expect } from '../support/fixtures.js';
import { getButton, getDialog, getInput } from '../support/locators.js';

/** Fills the open address form, without a pin. */
export async function fillAddressForm(
  page,
  { contactName = 'Li Wei', cityName = 'Shenzhen', districtName = 'Nanshan' } = {},
) {
  await getInput(page, 'Contact name').fill(contactName);
  await getInput(page, 'Contact phone').fill('139 0000 1111');
  await getButton(page, /^Region,/).click();
  await getDialog(page).getByRole('searchbox').fill(cityName);
  await getDialog(page).getByRole('radio', { name: cityName }).first().click();
  await getDialog(page).getByRole('radio', { name: districtName }).click();
  await expect(getDialog(page)).toBeHidden();
  await getInput(page, 'Street address').fill('12 Garden Road');
}

export async function submitAddressForm(page, address) {
  await fillAddressForm(page, address);
  await getButton(page, 'Save').click();
}
