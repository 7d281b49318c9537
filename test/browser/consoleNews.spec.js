import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import {
  createJpegBuffer,
  publishProduct,
  registerApprovedMerchant,
  signInAdministrator,
} from '../support/factories.js';
import { openNewsList, signInToConsole, submitConsoleSignIn } from './steps/console.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getDialog, getInput } from './support/locators.js';

const NEWS = { title: 'Winter check', body: 'Free until Spring Festival.' };

test.use({ timezoneId: 'America/Los_Angeles' });

async function startWriting(page, testServer) {
  const administrator = await signInAdministrator(testServer);
  await signInToConsole(page, testServer, administrator);
  await openNewsList(page);
  await page.getByRole('link', { name: 'Write news' }).click();
  await getInput(page, 'Title').fill(NEWS.title);
  await getInput(page, 'Text').fill(NEWS.body);
  return administrator;
}

async function openListWithNews(page, testServer) {
  const administrator = await signInAdministrator(testServer);
  const link = { type: 'category', kind: 'video' };
  const news = await expectSuccess(administrator.api.post('/admin/news', { ...NEWS, link }));
  await signInToConsole(page, testServer, administrator);
  await openNewsList(page);
  return { administrator, news };
}

async function readLatestNews(administrator) {
  return (await expectSuccess(administrator.api.get('/admin/news'))).items[0];
}

function chooseCover(page, buffer) {
  return page
    .getByLabel('Choose a cover')
    .setInputFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
}

test('news is published with a cover and a searched offer', async ({ page, testServer }) => {
  const merchant = await registerApprovedMerchant(testServer);
  await publishProduct(merchant);
  const product = await publishProduct(merchant, { title: 'Tyre rotation' });
  const administrator = await startWriting(page, testServer);

  await chooseCover(page, await createJpegBuffer());
  await page.getByRole('radio', { name: 'Offer' }).check();
  await page.getByRole('searchbox').fill('ＴＹＲＥ');
  await page.getByRole('listitem').getByRole('button').click();
  await getButton(page, 'Publish').click();

  await expect(page.getByRole('listitem')).toContainText('Published');
  expect(await readLatestNews(administrator)).toMatchObject({
    ...NEWS,
    coverKey: expect.any(String),
    link: { type: 'product', id: product.id },
  });
});

test('a cover that is not a photo is refused', async ({ page, testServer }) => {
  await startWriting(page, testServer);
  await chooseCover(page, Buffer.from('plain text'));
  await expect(page.getByRole('alert')).toContainText('Use a JPEG, PNG or WebP photo');
});

test('a schedule is read as China time', async ({ page, testServer }) => {
  const administrator = await startWriting(page, testServer);
  const date = addDaysToDate(getChinaDate(Date.now()), 2);
  await page.getByRole('radio', { name: 'At a set time' }).check();
  await page.getByLabel('Date and time').fill(`${date}T09:30`);
  await getButton(page, 'Schedule').click();

  await expect(page.getByRole('listitem')).toContainText(`Scheduled${date} 09:30`);
  expect((await readLatestNews(administrator)).publishedAt).toBe(`${date}T01:30:00.000Z`);
});

test('a schedule in the past is refused', async ({ page, testServer }) => {
  await startWriting(page, testServer);
  await page.getByRole('radio', { name: 'At a set time' }).check();
  await page.getByLabel('Date and time').fill('2001-01-01T09:30');
  await getButton(page, 'Schedule').click();
  await expect(page.getByRole('alert')).toContainText('That time has passed');
});

test('an edit keeps the link and the publication time', async ({ page, testServer }) => {
  const { administrator, news } = await openListWithNews(page, testServer);
  await page.getByRole('link', { name: 'Edit' }).click();
  await getInput(page, 'Title').fill('Spring check');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('listitem')).toContainText('Spring check');
  expect(await readLatestNews(administrator)).toMatchObject({
    link: news.link,
    publishedAt: news.publishedAt,
  });
});

test('withdrawn news can be restored', async ({ page, testServer }) => {
  await openListWithNews(page, testServer);
  await getButton(page, 'Withdraw').click();
  await getButton(getDialog(page), 'Withdraw').click();
  await expect(page.getByRole('listitem')).toContainText('Withdrawn');

  await getButton(page, 'Restore').click();
  await expect(page.getByRole('listitem')).toContainText('Published');
});

test('an expired session returns to sign-in and keeps the draft', async ({ page, testServer }) => {
  const administrator = await startWriting(page, testServer);
  await testServer.db.deleteFrom('sessions').execute();
  await getButton(page, 'Publish').click();

  await submitConsoleSignIn(page, administrator);
  await expect(getInput(page, 'Text')).toHaveValue(NEWS.body);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('listitem')).toContainText(NEWS.title);
});

test('publishing deletes the draft', async ({ page, testServer }) => {
  await startWriting(page, testServer);
  await getButton(page, 'Publish').click();
  await page.getByRole('link', { name: 'Write news' }).click();
  await expect(getInput(page, 'Title')).toHaveValue('');
});
