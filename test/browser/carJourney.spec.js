import { expectSuccess } from '../support/apiClient.js';
import { createCar, registerOrderParties } from '../support/factories.js';
import { openMeMenuItem } from './steps/account.js';
import { getHistoryEntries, getRecordCards } from './steps/cars.js';
import { placeOrderInApp } from './steps/checkout.js';
import { lookUpCode, openMerchantOrders } from './steps/merchantOrders.js';
import { getOfferRow } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getInput } from './support/locators.js';

test('a reminder on Home leads to an order, its redemption and a history entry', async ({
  testServer,
  openApp,
}) => {
  const productFields = { kind: 'vehicle', title: 'Oil change', priceCents: 32_800 };
  const { merchant, customer } = await registerOrderParties(testServer, productFields);
  // The due car is not the default, so only the reminder can have chosen it.
  await createCar(customer);
  const dueCar = await createCar(customer, {
    plate: '粤BA00001',
    mileageKm: 63_600,
    maintenanceIntervalKm: 5000,
  });
  await expectSuccess(customer.api.patch(`/cars/${dueCar.id}`, { mileageKm: 68_300 }));

  const page = await openApp({ account: customer });
  await getButton(page, /粤B·A00001 Service due in 300 km/).click();
  await getOfferRow(page, 'Oil change').click();
  await getButton(page, 'Order').click();
  await placeOrderInApp(page);
  const redeemCode = await getByTestId(page, 'redeem-code').textContent();

  const merchantPage = await openMerchantOrders(openApp, merchant);
  await lookUpCode(merchantPage, redeemCode);
  await expect(getByTestId(merchantPage, 'order-summary')).toContainText('粤B·A00001');
  await getButton(merchantPage, 'Accept').click();
  await getInput(merchantPage, 'Mileage').fill('68,400');
  await getButton(merchantPage, 'Complete order').click();
  await expect(getByTestId(page, 'order-status')).toContainText('Completed');

  await getButton(page, 'Back').click();
  await openMeMenuItem(page, 'My cars');
  await getRecordCards(page, '粤B·A00001').click();
  await expect(getHistoryEntries(page)).toHaveText([
    /Oil change¥328\.00.*68,400 kmBayside Car Care/,
  ]);
  await getButton(page, 'Mark as a service').click();
  await expect(getByTestId(page, 'maintenance-tile')).toContainText('in 5,000 km');
});
