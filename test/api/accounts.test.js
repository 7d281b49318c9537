import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/countOutcomes.js';
import { generatePhone, registerCustomer, TEST_PASSWORD } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, db, sms } = testServer;
after(testServer.stopServer);

async function registerPhone(phone, overrides) {
  await expectSuccess(api.post('/auth/codes', { phone, purpose: 'register' }));
  const code = sms.getLatestCode(phone);
  return api.post('/auth/register', {
    phone,
    code,
    password: TEST_PASSWORD,
    role: 'customer',
    ...overrides,
  });
}

test('registration answers 201 with the public fields of the user', async () => {
  const phone = generatePhone();
  const createdAt = '2027-03-01T04:00:00.000Z';
  clock.setTime(createdAt);
  const { status, body } = await registerPhone(phone, { role: 'merchant' });
  assert.equal(status, 201);
  assert.deepEqual(body.user, { id: body.user.id, phone, roles: ['merchant'], createdAt });
});

test('a phone cannot register twice', async () => {
  const { phone } = await registerCustomer(testServer);
  clock.advanceTime(MINUTE_MS);
  await expectError(registerPhone(phone), 409, 'PHONE_ALREADY_REGISTERED');
});

test('registration cannot grant the administrator role', async () => {
  await expectError(
    registerPhone(generatePhone(), { role: 'administrator' }),
    400,
    'INVALID_INPUT',
  );
});

test('a password is stored as an Argon2id hash', async () => {
  const { phone } = await registerCustomer(testServer);
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  assert.match(user.passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,/);
});

test('sign-in accepts a formatted phone number', async () => {
  const { user } = await expectSuccess(registerPhone('13800000002'));
  const credentials = { phone: '+86 138-0000-0002', password: TEST_PASSWORD };
  const session = await expectSuccess(api.post('/auth/sign-in', credentials));
  assert.deepEqual(session.user, user);
});

for (const [registeredPassword, typedPassword] of [
  ['ｐａｓｓ１２３４', 'pass1234'],
  ['pass1234', 'ｐａｓｓ１２３４'],
]) {
  test(`the password ${registeredPassword} signs in as ${typedPassword}`, async () => {
    const phone = generatePhone();
    await expectSuccess(registerPhone(phone, { password: registeredPassword }));
    await expectSuccess(api.post('/auth/sign-in', { phone, password: typedPassword }));
  });
}

test('a wrong password answers 400 and names the password field', async () => {
  const { phone } = await registerCustomer(testServer);
  const credentials = { phone, password: TEST_PASSWORD.toUpperCase() };
  const error = await expectError(api.post('/auth/sign-in', credentials), 400, 'WRONG_CREDENTIALS');
  assert.deepEqual(Object.keys(error.fields), ['password']);
});

test('sign-in does not reveal that a phone has no account', async () => {
  const credentials = { phone: generatePhone(), password: TEST_PASSWORD };
  await expectError(api.post('/auth/sign-in', credentials), 400, 'WRONG_CREDENTIALS');
});

test('GET /me returns the signed-in user', async () => {
  const customer = await registerCustomer(testServer);
  assert.deepEqual(await expectSuccess(customer.api.get('/me')), customer.user);
});

test('an account can add the other role', async () => {
  const customer = await registerCustomer(testServer);
  const user = await expectSuccess(customer.api.post('/me/roles', { role: 'merchant' }));
  assert.deepEqual(user, { ...customer.user, roles: ['customer', 'merchant'] });
});

test('a role added several times is held once', async () => {
  const customer = await registerCustomer(testServer);
  await countOutcomes(5, () => customer.api.post('/me/roles', { role: 'merchant' }));
  const { roles } = await expectSuccess(customer.api.get('/me'));
  assert.deepEqual(roles, ['customer', 'merchant']);
});
