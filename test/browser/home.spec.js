import { publishProduct, registerApprovedMerchant } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { submitCarForm } from './steps/cars.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId } from './support/locators.js';

test('Home offers to add a car until there is one', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await insertCustomer(testServer) });

  await getButton(page, /^Add your car/).click();
  await submitCarForm(page, '粤B12345');

  await expect(getButton(page, 'Vehicle services')).toBeVisible();
  await expect(getButton(page, /^Add your car/)).toHaveCount(0);
});

test('Home features one product of each shop, nearest first', async ({ testServer, openApp }) => {
  const nearMerchant = await registerApprovedMerchant(testServer, { lat: 22.55, lng: 113.95 });
  const farMerchant = await registerApprovedMerchant(testServer, { lat: 22.54, lng: 114.1 });
  await publishProduct(nearMerchant, { title: 'Express wash' });
  await publishProduct(nearMerchant, { title: 'Hand wash' });
  await publishProduct(farMerchant, { title: 'Oil change' });

  const page = await openApp({ account: await insertCustomer(testServer) });

  await expect(getByTestId(page, 'featured-offer')).toHaveText([/wash/, /Oil change/]);
});
