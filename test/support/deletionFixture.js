import {
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  TEST_PASSWORD,
} from './factories.js';

/** Returns both sides of an order. Each has a password and a refresh token. */
export async function createParties(testServer, productOverrides) {
  const customer = await registerCustomer(testServer);
  const merchant = await registerApprovedMerchant(testServer);
  return { customer, merchant, product: await publishProduct(merchant, productOverrides) };
}

export function deleteAccount(account, password = TEST_PASSWORD) {
  return account.api.delete('/me', { password });
}
