import { registerCustomer } from '../support/factories.js';
import { getBottomTab, getButton } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

testScreenAudit('sign-in screens', async ({ openApp, t, auditScreen }) => {
  const page = await openApp();
  const customerCard = getButton(page, new RegExp(`^${t('account.editions.customer.title')}`));
  await customerCard.waitFor();
  await auditScreen(page, 'welcome');

  await customerCard.click();
  await auditScreen(page, 'signIn');

  await getButton(page, t('account.signIn.register')).click();
  await getButton(page, t('account.register.submit')).click();
  await auditScreen(page, 'registerInvalid');

  await getButton(page, t('common.actions.back')).click();
  await getButton(page, t('account.signIn.forgotPassword')).click();
  await auditScreen(page, 'resetPassword');
});

testScreenAudit('account screens', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await registerCustomer(testServer) });
  await getBottomTab(page, t('common.tabs.Me')).click();
  await auditScreen(page, 'me');

  for (const screenName of ['changePassword', 'about', 'deleteAccount']) {
    await getButton(page, t(`account.${screenName}.title`)).click();
    await auditScreen(page, screenName);
    await getButton(page, t('common.actions.back')).click();
  }

  await getButton(page, t('account.switchEdition')).click();
  await auditScreen(page, 'addRole');
});
