export const DEMO_PASSWORD = 'milepost1';
export const ADMINISTRATOR_LOGIN = { username: 'admin', password: DEMO_PASSWORD };

function buildLogin(phonePrefix, index) {
  return { phone: `${phonePrefix}${String(index + 1).padStart(8, '0')}`, password: DEMO_PASSWORD };
}

export function getCustomerLogin(index) {
  return buildLogin('138', index);
}

export function getMerchantLogin(index) {
  return buildLogin('139', index);
}
