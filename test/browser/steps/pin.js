import { createTranslator } from '../../support/translations.js';
import { expect } from '../support/fixtures.js';
import { getButton, getDialog, getInput } from '../support/locators.js';
import { openMailing } from './mailing.js';

function openPinSheet(page) {
  return getButton(page, /Set the pin$/).click();
}

/** Fills the screen's empty PinField with GPS coordinates. */
export async function setPin(page, { lat, lng }) {
  await openPinSheet(page);
  await getInput(page, 'Coordinates').fill(`${lat}, ${lng}`);
  await getButton(page, 'Save pin').click();
  await expect(getDialog(page)).toBeHidden();
}

/** Opens the pin sheet of a new address, for a customer without addresses who is on Home. */
export async function openAddressPinSheet(page, t = createTranslator('en')) {
  await openMailing(page, t);
  await getButton(page, `${t('mailing.sender')} ${t('addresses.add')}`).click();
  await getButton(page, new RegExp(`${t('pin.placeholder')}$`)).click();
}
