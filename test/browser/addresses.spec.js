import { createAddress, registerCustomer, SHENZHEN_POSITION } from '../support/factories.js';
import { openMeMenuItem } from './steps/account.js';
import { fillAddressForm, submitAddressForm } from './steps/addresses.js';
import { chooseMenuAction, deleteRecord, getRecordCards } from './steps/cars.js';
import { createMailingFixture, openMailing } from './steps/mailing.js';
import { setPin } from './steps/pin.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getDialog } from './support/locators.js';

async function openAddresses({ testServer, openApp }, contactNames = []) {
  const customer = await registerCustomer(testServer);
  for (const contactName of contactNames) await createAddress(customer, { contactName });
  const page = await openApp({ account: customer });
  await openMeMenuItem(page, 'Addresses');
  return page;
}

test('a first address, with a pin, becomes the default', async ({ testServer, openApp }) => {
  const page = await openAddresses({ testServer, openApp });
  await getButton(page, 'Add an address').click();
  await fillAddressForm(page);
  await setPin(page, SHENZHEN_POSITION);
  await getButton(page, 'Save').click();

  await expect(getRecordCards(page, 'Default')).toHaveText([
    /12 Garden Road, Nanshan, Shenzhen, Guangdong.*Pinned/,
  ]);
});

test('a municipality leads straight to its districts', async ({ testServer, openApp }) => {
  const page = await openAddresses({ testServer, openApp }, ['Chen Mei']);
  await getRecordCards(page).click();
  await getButton(page, /^Region,/).click();
  await getDialog(page).getByRole('tab', { name: 'Guangdong' }).click();
  await getDialog(page).getByRole('radio', { name: 'Beijing' }).click();
  await getDialog(page).getByRole('radio', { name: 'Haidian' }).click();
  await getButton(page, 'Save').click();

  await expect(getRecordCards(page)).toContainText('Haidian, Beijing');
});

test('another address can become the default', async ({ testServer, openApp }) => {
  const page = await openAddresses({ testServer, openApp }, ['Chen Mei', 'Li Wei']);
  await chooseMenuAction(page, 'Li Wei', 'Set as default');

  await expect(getRecordCards(page, 'Default')).toHaveText([/Li Wei/]);
});

test('deleting the default address promotes the other', async ({ testServer, openApp }) => {
  const page = await openAddresses({ testServer, openApp }, ['Chen Mei', 'Li Wei']);
  await deleteRecord(page, 'Chen Mei');

  await expect(getRecordCards(page)).toHaveText([/Li WeiDefault/]);
});

test('a new address is chosen only by the picker that added it', async ({
  testServer,
  openApp,
}) => {
  const { customer } = await createMailingFixture(testServer);
  const page = await openApp({ account: customer });
  await openMailing(page);
  await getButton(page, /^From /).click();
  await getButton(page, 'Add an address').click();
  await expect(page.getByRole('heading', { name: 'Add an address' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^To /).click();
  await getButton(page, 'Add an address').click();
  await submitAddressForm(page, { contactName: 'Zhao Lei' });

  await expect(getButton(page, /^To /)).toContainText('Zhao Lei');
  await expect(getButton(page, /^From /)).toContainText('Chen Mei');
});
