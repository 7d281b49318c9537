import { SignInScreen } from '@milepost/app/src/screens/account/SignInScreen';
import { setUpFixtureServer } from './support/fixtureServer.js';
import {
  expectScreenWithText,
  failOnConsoleErrors,
  navigateFrom,
  renderApp,
} from './support/renderApp.js';

const fixtures = setUpFixtureServer();
failOnConsoleErrors();

test.each([
  ['Welcome', 'How will you use Milepost?'],
  ['SignIn', 'Forgot your password?'],
  ['Register', 'Create account'],
  ['ResetPassword', 'Save and sign in'],
])('%s renders "%s"', async (routeName, expectedText) => {
  await renderApp({ serverUrl: fixtures.serverUrl, edition: 'customer' });
  await navigateFrom(SignInScreen, routeName);
  await expectScreenWithText(expectedText);
});

test('AddRole renders for an account without the role of the edition', async () => {
  await renderApp({
    serverUrl: fixtures.serverUrl,
    account: fixtures.customer,
    edition: 'merchant',
  });
  await expectScreenWithText('Become a merchant');
});

test('a merchant without a shop is led to registration', async () => {
  await renderApp({
    serverUrl: fixtures.serverUrl,
    account: fixtures.newMerchant,
    edition: 'merchant',
  });
  await expectScreenWithText('Register');
});
