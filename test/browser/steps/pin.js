import { expect } from '../support/fixtures.js';
import { getButton, getDialog, getInput } from '../support/locators.js';

export function openPinSheet(page) {
  return getButton(page, /Set the pin$/).click();
}

/** Fills the screen's empty PinField with GPS coordinates. */
export async function setPin(page, { lat, lng }) {
  await openPinSheet(page);
  await getInput(page, 'Coordinates').fill(`${lat}, ${lng}`);
  await getButton(page, 'Save pin').click();
  await expect(getDialog(page)).toBeHidden();
}
