import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import {
  createAddress,
  createCar,
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import { getHistoryEntries, getRecordCards } from './steps/cars.js';
import { openOrderConfirm } from './steps/checkout.js';
import { expect } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getDialog, getInput } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

async function registerCustomerWithCars(testServer) {
  const today = getChinaDate(Date.now());
  const customer = await registerCustomer(testServer);
  const car = await createCar(customer, {
    year: 2019,
    insuranceEndDate: addDaysToDate(today, 12),
    registrationMonth: '2019-08',
    maintenanceIntervalKm: 10_000,
    maintenanceIntervalMonths: 12,
  });
  await createCar(customer, {
    plate: '粤BD12345',
    brand: 'Mercedes-Benz',
    model: 'EQE 500 4MATIC Luxury Edition',
    mileageKm: 1_999_000,
    inspectionCustomDate: addDaysToDate(today, -120),
    maintenanceIntervalKm: 300,
  });
  await createCar(customer, { plate: '粤Z1234港', brand: null, model: null });

  const date = addDaysToDate(today, -90);
  for (const entry of [
    { title: 'Engine and gearbox replacement after flood damage', costCents: 100_000_000 },
    { title: 'Oil change', costCents: 32_800, mileageKm: 64_150, isService: true },
  ]) {
    await expectSuccess(customer.api.post(`/cars/${car.id}/history`, { ...entry, date }));
  }
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, {
    kind: 'vehicle',
    title: 'Four-wheel alignment',
  });
  const order = await placeOrder(customer, product, { carId: car.id });
  await fulfilOrder(merchant, order, { mileageKm: 68_400 });
  return customer;
}

function createAuditSteps(page, { t, auditScreen }) {
  return {
    async openList(title) {
      await getBottomTab(page, t('common.tabs.Me')).click();
      await getButton(page, title).click();
    },
    async auditSheet(button, screenName) {
      await button.click();
      await expect(getDialog(page)).toBeVisible();
      await auditScreen(page, screenName);
      await getButton(page, t('common.actions.close')).click();
      await expect(getDialog(page)).toBeHidden();
    },
    async auditNextScreen(button, screenName) {
      await button.click();
      await auditScreen(page, screenName);
      await getButton(page, t('common.actions.back')).click();
    },
  };
}

testScreenAudit('car form', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await registerCustomer(testServer) });
  const { openList, auditSheet } = createAuditSteps(page, { t, auditScreen });
  await openList(t('account.me.cars'));
  await auditScreen(page, 'cars-empty');
  await getButton(page, t('cars.add')).click();
  await getInput(page, t('cars.plate.label')).fill('粤B12');
  await auditScreen(page, 'car-form');
  await auditSheet(getButton(page, /粤$/), 'car-province');
  await auditSheet(getButton(page, t('cars.plate.suffixLink')), 'car-suffix');
  await auditSheet(getButton(page, new RegExp(`^${t('cars.brand.label')},`)), 'car-brand');
});

testScreenAudit('car list and detail', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await registerCustomerWithCars(testServer) });
  const { openList, auditSheet, auditNextScreen } = createAuditSteps(page, { t, auditScreen });
  await getButton(page, new RegExp(t('cars.maintenance.due'))).scrollIntoViewIfNeeded();
  await auditScreen(page, 'cars-home');
  await openList(t('account.me.cars'));
  await auditScreen(page, 'cars');
  await auditSheet(getButton(page, t('cars.menu.open', { name: '粤B·D12345' })), 'car-menu');
  await auditNextScreen(getRecordCards(page, 'Mercedes'), 'car-overdue');
  await getRecordCards(page, 'Corolla').click();
  await auditScreen(page, 'car-detail');
  await auditSheet(getButton(page, t('cars.mileage.update')), 'car-mileage');
});

testScreenAudit('car reminders and history', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await registerCustomerWithCars(testServer) });
  const steps = createAuditSteps(page, { t, auditScreen });
  await steps.openList(t('account.me.cars'));
  await getRecordCards(page, 'Corolla').click();
  for (const type of ['insurance', 'inspection', 'maintenance']) {
    await steps.auditNextScreen(getByTestId(page, `${type}-tile`), `car-${type}`);
  }
  await getHistoryEntries(page)
    .first()
    .evaluate((entry) => entry.scrollIntoView());
  await auditScreen(page, 'car-history');
  const menuButton = getButton(page, t('cars.menu.open', { name: 'Four-wheel alignment' }));
  await steps.auditSheet(menuButton, 'car-history-menu');
  await steps.auditNextScreen(getButton(page, t('cars.history.add')), 'car-history-form');
});

testScreenAudit('addresses', async ({ testServer, openApp, t, auditScreen }) => {
  const customer = await registerCustomer(testServer);
  await createAddress(customer, { lat: 22.54, lng: 113.95 });
  await createAddress(customer, {
    contactName: 'Northwest Logistics Receiving Department',
    contactPhone: '09911234567',
    regionCode: '650104',
    detail: '北京南路 416 号盈科国际中心 B 座 23 层 2308 室',
  });
  const page = await openApp({ account: customer });
  const { openList, auditSheet } = createAuditSteps(page, { t, auditScreen });
  await openList(t('account.me.addresses'));
  await expect(getRecordCards(page)).toHaveCount(2);
  await auditScreen(page, 'addresses');
  await getButton(page, t('addresses.add')).click();
  await auditScreen(page, 'address-form');
  await auditSheet(
    getButton(page, new RegExp(`^${t('addresses.form.region')},`)),
    'address-region',
  );
});

testScreenAudit('car and address pickers', async ({ testServer, openApp, t, auditScreen }) => {
  const customer = await registerCustomerWithCars(testServer);
  await createAddress(customer);
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, { kind: 'insurance', fulfilment: 'delivered' });
  const page = await openApp({ account: customer });
  const { auditSheet } = createAuditSteps(page, { t, auditScreen });
  await openOrderConfirm(page, product, t);
  await auditSheet(
    page.getByRole('button', { name: t('cars.picker.optionalLabel') }),
    'car-picker',
  );
  await auditSheet(getButton(page, /Chen Mei/), 'address-picker');
});
