import { createJpegBuffer, SHENZHEN_POSITION } from '../../support/factories.js';
import { expect } from '../support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getInput,
  getText,
} from '../support/locators.js';
import { setPin } from './pin.js';

export function getShopStatusBadge(page, status) {
  return getText(page, status, { exact: true });
}

export function getCatalogRow(page, title) {
  return getByTestId(page, 'catalog-row').filter({ hasText: title });
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function openCatalogItem(page, title) {
  return getCatalogRow(page, title).getByText(title).click();
}

async function selectCategory(page, category) {
  await getButton(page, /^Category,/).click();
  await getDialog(page).getByRole('radio', { name: category }).click();
  await expect(getDialog(page)).toBeHidden();
}

/** Presses `sourceButton` and picks one generated JPEG for each `{ width, height }` of `sizes`. */
export async function pickPhotos(sourceButton, sizes = [{ width: 64, height: 48 }]) {
  const buffers = await Promise.all(sizes.map(createJpegBuffer));
  const fileChooserPromise = sourceButton.page().waitForEvent('filechooser');
  await sourceButton.click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export async function uploadLicencePhoto(page) {
  await pickPhotos(getButton(page, 'Library, Licence photo'));
  await expect(getButton(page, 'Remove Licence photo')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Opens the registration from any tab of a merchant without a shop, and fills it in. */
export async function fillShopRegistration(page, { name = 'Bayside Car Care' } = {}) {
  await getButton(page, 'Register your shop').click();
  await getInput(page, 'Shop name').fill(name);
  await selectCategory(page, 'Car wash');
  await getInput(page, 'Opening hours').fill('08:00–20:00');
  await getInput(page, 'Contact phone').fill('0755-1234 5678');
  await getButton(page, /^City,/).click();
  await getDialog(page).getByRole('searchbox').fill('Shenzhen');
  await getDialog(page)
    .getByRole('radio', { name: /^Shenzhen/ })
    .click();
  await expect(getDialog(page)).toBeHidden();
  await getInput(page, 'Address').fill('18 Haide Road, Nanshan');
  await setPin(page, SHENZHEN_POSITION);
  await getInput(page, 'Licence number').fill('91440300 ma5text00x');
  await uploadLicencePhoto(page);
}

/** Registers a shop in Shenzhen, and ends on the Shop tab. */
export async function registerShopInApp(page, shop) {
  await fillShopRegistration(page, shop);
  await getButton(page, 'Submit for review').click();
  await expect(getShopStatusBadge(page, 'Submitted')).toBeVisible();
}

/** Opens a new product from any tab, and fills it in. `price` is in yuan. */
export async function fillNewProduct(
  page,
  { title, category = 'Car shops', price = '100', stock = '2' },
) {
  await getBottomTab(page, 'Catalog').click();
  await getButton(page, 'Add a product').click();
  await getInput(page, 'Title').fill(title);
  await selectCategory(page, category);
  await getInput(page, 'Price').fill(price);
  await getInput(page, 'Stock').fill(stock);
}

/** Creates and publishes `product`, and ends on the Catalog tab. */
export async function publishProductInApp(page, product) {
  await fillNewProduct(page, product);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, `Delist, ${product.title}`)).toBeVisible();
}
