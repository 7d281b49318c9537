import { publishNews, signInAdministrator, uploadPhoto } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { getBottomTab, getButton, getByTestId } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

testScreenAudit('news', async ({ testServer, openApp, t, auditScreen }) => {
  const administrator = await signInAdministrator(testServer);
  await publishNews(administrator, {
    title: '春节寄递不打烊',
    publishedAt: '2024-02-01T02:00:00Z',
  });
  await publishNews(administrator, {
    title: 'Renew your comprehensive insurance early and get a year of roadside assistance',
    body: 'Partner agents add roadside assistance to each renewal this month.\n\nBring your vehicle licence and your current policy.',
    coverKey: await uploadPhoto(administrator),
    link: { type: 'category', kind: 'insurance' },
  });
  await publishNews(administrator, {
    title: 'Free 12-point check before the holiday drive',
    link: { type: 'category', kind: 'vehicle' },
  });

  const page = await openApp({ account: await insertCustomer(testServer) });
  await getButton(page, /Free 12-point check/).waitFor();
  await auditScreen(page, 'news-carousel');

  await getBottomTab(page, t('common.tabs.Me')).click();
  await getButton(page, `${t('news.title')} 3`).click();
  await auditScreen(page, 'news-list');

  await getButton(page, /Renew your/).click();
  await getByTestId(page, 'news-article').waitFor();
  await auditScreen(page, 'news-detail');
});
