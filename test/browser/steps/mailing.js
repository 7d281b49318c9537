import {
  createAddress,
  publishProduct,
  registerApprovedMerchant,
} from '../../support/factories.js';
import { insertCustomer } from '../../support/orderFixtures.js';
import { createTranslator } from '../../support/translations.js';
import { getButton, getDialog, getInput } from '../support/locators.js';

/** Publishes a `mailing` product, which makes the shop accept parcels. */
export async function registerParcelMerchant(testServer, shopOverrides) {
  const merchant = await registerApprovedMerchant(testServer, shopOverrides);
  await publishProduct(merchant, { kind: 'mailing', title: 'Parcel box' });
  return merchant;
}

/** The customer's default address is 1.1 km from the merchant's shop, and far from the device. */
export async function createMailingFixture(testServer) {
  const merchant = await registerParcelMerchant(testServer, {
    name: 'Luohu Post Office',
    lat: 22.56,
    lng: 114.12,
  });
  const customer = await insertCustomer(testServer);
  await createAddress(customer, { regionCode: '440303', lat: 22.55, lng: 114.12 });
  await createAddress(customer, { contactName: 'Li Wei', regionCode: '510104' });
  return { merchant, customer };
}

export async function openMailing(page, t = createTranslator('en')) {
  await getButton(page, t('common.kinds.mailing')).click();
  await getButton(page, new RegExp(t('offers.sendParcel.title'))).click();
}

/** Fills in a package of 2.4 kg to Li Wei, for tomorrow at 11:00 or the day after. */
export async function fillMailingForm(page, t = createTranslator('en')) {
  await getButton(page, new RegExp(`^${t('mailing.recipient')} `)).click();
  await page.getByRole('radio', { name: 'Li Wei' }).click();
  await getButton(page, new RegExp(`^${t('mailing.pickup')}`)).click();
  await getDialog(page).getByRole('tab').nth(1).click();
  await page.getByRole('radio', { name: '11:00–13:00' }).click();
  await getDialog(page).waitFor({ state: 'hidden' });
  await getInput(page, t('mailing.weight')).fill('2.4');
}
