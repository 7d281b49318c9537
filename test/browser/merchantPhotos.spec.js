import { HOUR_MS } from '@milepost/rules/chinaTime';
import sharp from 'sharp';
import { expectSuccess } from '../support/apiClient.js';
import {
  createJpegBuffer,
  registerAccount,
  registerApprovedMerchant,
} from '../support/factories.js';
import { PERSISTED_STATE_KEY } from '../support/persistedState.js';
import { fillNewProduct, getCatalogRow, pickPhotos } from './steps/merchant.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getToast } from './support/locators.js';

const TITLE = 'Ceramic coating';
const UPLOAD_URL_PATTERN = /\/media\?purpose=/;

async function pickPhotoWithFailingUpload(page, size) {
  await fillNewProduct(page, { title: TITLE });
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await pickPhotos(getButton(page, 'Library, Images'), [size]);
  await expect(getButton(page, 'Retry uploading photo 1')).toBeVisible();
}

async function saveDraftAfterUploads(page, merchant) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await getButton(page, 'Save draft').click();
  await expect(getCatalogRow(page, TITLE)).toBeVisible();
  const { items } = await expectSuccess(merchant.api.get('/merchant/products'));
  return items[0];
}

/**
 * Restarts the app during the upload of a licence photo, and reopens the registration. A browser's
 * blob URL does not outlive a reload as a phone's file does, so `fileUri` replaces it in the draft.
 */
async function restartDuringUpload(page, fileUri) {
  await getButton(page, 'Register your shop').click();
  await page.route(UPLOAD_URL_PATTERN, () => {}, { times: 1 });
  const uploadPromise = page.waitForRequest(UPLOAD_URL_PATTERN);
  await pickPhotos(getButton(page, 'Library, Licence photo'));
  await uploadPromise;
  await page.waitForFunction((key) => localStorage[key].includes('blob:'), PERSISTED_STATE_KEY);
  await page.addInitScript(
    ([key, uri]) => (localStorage[key] = localStorage[key].replace(/blob:[^\\]+/, uri)),
    [PERSISTED_STATE_KEY, fileUri],
  );
  await page.reload();
  await getButton(page, 'Register your shop').click();
}

test('photos picked together are all saved', async ({ testServer, openApp }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const page = await openApp({ account: merchant });
  await fillNewProduct(page, { title: TITLE });
  await pickPhotos(getButton(page, 'Library, Images'), [
    { width: 60 },
    { width: 70 },
    { width: 80 },
  ]);
  await expect(getByTestId(page, 'photo-tile')).toHaveCount(3);

  const product = await saveDraftAfterUploads(page, merchant);
  expect(new Set(product.imageKeys).size).toBe(3);
});

test('a camera photo is resized before its upload', async ({ testServer, openApp }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const page = await openApp({ account: merchant });
  await fillNewProduct(page, { title: TITLE });
  await pickPhotos(getButton(page, 'Camera, Images'), [{ width: 500, height: 2000 }]);
  await expect(getByTestId(page, 'photo-tile')).toHaveCount(1);

  const { imageKeys } = await saveDraftAfterUploads(page, merchant);
  const jpegBuffer = await testServer.media.readPhoto(
    { key: imageKeys[0], purpose: 'photo' },
    'full',
  );
  expect(await sharp(jpegBuffer).metadata()).toMatchObject({ width: 400, height: 1600 });
});

test('a failed upload keeps the local copy and can be retried', async ({ testServer, openApp }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const page = await openApp({ account: merchant });
  await pickPhotoWithFailingUpload(page, { width: 2000, height: 500 });
  await expect(getByTestId(page, 'photo-tile').locator('img')).toHaveJSProperty(
    'naturalWidth',
    2000,
  );

  await getButton(page, 'Retry uploading photo 1').click();
  const product = await saveDraftAfterUploads(page, merchant);
  expect(product.imageKeys).toHaveLength(1);
});

test('an upload interrupted by a restart resumes', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerAccount(testServer, 'merchant') });
  const jpegBuffer = await createJpegBuffer();
  await restartDuringUpload(page, `data:image/jpeg;base64,${jpegBuffer.toString('base64')}`);

  await expect
    .poll(() => testServer.db.selectFrom('media').select('purpose').execute())
    .toEqual([{ purpose: 'licence' }]);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('a photo whose file is gone after a restart asks for another', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerAccount(testServer, 'merchant') });
  await restartDuringUpload(page, `${testServer.url}/deleted.jpg`);

  await expect(getToast(page)).toContainText('Couldn’t open that photo. Please choose another.');
});

test('saving names an unfinished upload', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await pickPhotoWithFailingUpload(page, { width: 64, height: 48 });

  await getButton(page, 'Save draft').click();
  await expect(getToast(page)).toContainText('Images · Photo 1 isn’t uploaded yet');
});

test('the licence photo loads after the access token expires', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await getBottomTab(page, 'Shop').click();
  await expect(getButton(page, 'Edit shop')).toBeVisible();

  testServer.clock.advanceTime(HOUR_MS);
  await getButton(page, 'Edit shop').click();
  await getByTestId(page, 'licence-tile').scrollIntoViewIfNeeded();
  await expect(getByTestId(page, 'licence-tile').locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});
