import { DAY_MS, getChinaDate, MINUTE_MS } from '@milepost/rules/chinaTime';
import { registerAccount, signInAdministrator } from '@milepost/test/support/factories';
import { ADMINISTRATOR_LOGIN, getCustomerLogin, getMerchantLogin } from './logins.js';
import { BACKGROUND_CUSTOMERS, seedBackgroundCustomer, seedMainCustomer } from './seedCustomers.js';
import { seedFavorites } from './seedFavorites.js';
import { seedNews } from './seedNews.js';
import {
  HISTORY_DAY_COUNT,
  seedMainCustomerOrders,
  seedPastOrders,
  seedRecentShopOrders,
} from './seedOrders.js';
import { seedShop, submitDemoShop } from './seedShops.js';
import { SHOPS, SUBMITTED_SHOP } from './shops.js';

function registerAccounts(server, role, accountCount, getLogin) {
  return Promise.all(
    Array.from({ length: accountCount }, (_, index) =>
      registerAccount(server, role, getLogin(index)),
    ),
  );
}

/** Fills an empty `server` through its REST API. Returns the accounts of the test logins. */
export async function seedDemoData(server) {
  const { clock } = server;
  const nowMs = Date.now();
  const today = getChinaDate(nowMs);

  // Accounts sign in before the clock goes back, so that their tokens outlast the whole history.
  const administrator = await signInAdministrator(server, ADMINISTRATOR_LOGIN);
  const merchantAccounts = await registerAccounts(
    server,
    'merchant',
    SHOPS.length + 1,
    getMerchantLogin,
  );
  const [mainAccount, ...otherAccounts] = await registerAccounts(
    server,
    'customer',
    BACKGROUND_CUSTOMERS.length + 1,
    getCustomerLogin,
  );

  clock.setTime(nowMs - (HISTORY_DAY_COUNT + 1) * DAY_MS);
  const merchants = [];
  for (const [index, demoShop] of SHOPS.entries()) {
    merchants.push(
      await seedShop({ merchant: merchantAccounts[index], administrator, today }, demoShop),
    );
    clock.advanceTime(MINUTE_MS);
  }
  const mainCustomer = await seedMainCustomer(mainAccount, today);
  const customers = await Promise.all(
    otherAccounts.map((account, index) =>
      seedBackgroundCustomer(account, BACKGROUND_CUSTOMERS[index]),
    ),
  );

  const demo = { clock, nowMs, today, administrator, merchants, mainCustomer, customers };
  await seedPastOrders(demo);
  await seedMainCustomerOrders(demo);
  await seedRecentShopOrders(demo);

  clock.resetTime();
  await seedFavorites(demo);
  await seedNews(demo);
  await submitDemoShop(merchantAccounts.at(-1), SUBMITTED_SHOP);
  return { customer: mainCustomer, merchant: merchants[0], administrator };
}
