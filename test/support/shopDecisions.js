import { expectSuccess } from './apiClient.js';
import { signInAdministrator } from './factories.js';

async function decideOnShop(testServer, merchant, decision, fields) {
  const { id, version } = await expectSuccess(merchant.api.get('/merchant/shop'));
  const administrator = await signInAdministrator(testServer);
  return expectSuccess(
    administrator.api.post(`/admin/shops/${id}/${decision}`, { version, ...fields }),
  );
}

export function approveShop(testServer, merchant) {
  return decideOnShop(testServer, merchant, 'approve');
}

export function rejectShop(testServer, merchant, reason) {
  return decideOnShop(testServer, merchant, 'reject', { reason });
}
