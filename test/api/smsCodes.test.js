import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { generatePhone, TEST_PASSWORD } from '../support/factories.js';
import { countOutcomes } from '../support/countOutcomes.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, sms } = testServer;
beforeEach(() => clock.setTime('2027-03-01T04:00:00Z'));
after(testServer.stopServer);

function requestCode(phone, purpose = 'register') {
  return api.post('/auth/codes', { phone, purpose });
}

async function receiveCode(phone = generatePhone(), purpose = 'register') {
  await expectSuccess(requestCode(phone, purpose));
  const code = sms.getLatestCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(phone, code, password = TEST_PASSWORD) {
  return api.post('/auth/register', { phone, code, password, role: 'customer' });
}

function failNextSend(t) {
  t.mock.method(
    sms,
    'send',
    ({ phone, code }) => Promise.reject(new Error(`Gateway refused ${phone} ${code}`)),
    { times: 1 },
  );
}

test('a code request answers with its timings and without the code', async () => {
  const { status, body } = await requestCode(generatePhone());
  assert.deepEqual([status, body], [200, { resendAfterSeconds: 60, expiresInSeconds: 300 }]);
});

test('the SMS module receives the normalized phone and the purpose', async () => {
  await expectSuccess(requestCode('+86 １３８-0000-0001', 'reset'));
  const { phone, purpose } = sms.messages.at(-1);
  assert.deepEqual({ phone, purpose }, { phone: '13800000001', purpose: 'reset' });
});

test('a second request within the minute says how long to wait', async () => {
  const { phone } = await receiveCode();
  clock.advanceTime(45_000);
  const { status, headers } = await requestCode(phone);
  assert.deepEqual([status, headers.get('retry-after')], [429, '15']);
});

test('parallel requests for one phone send one code', async () => {
  const phone = generatePhone();
  assert.deepEqual(await countOutcomes(10, () => requestCode(phone)), {
    200: 1,
    SMS_CODE_RECENTLY_SENT: 9,
  });
});

test('each purpose has its own resend interval', async () => {
  const { phone } = await receiveCode();
  await expectSuccess(requestCode(phone, 'reset'));
});

test('a phone receives at most 20 codes a day', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 20; index++) {
    await receiveCode(phone);
    clock.advanceTime(MINUTE_MS);
  }
  await expectError(requestCode(phone), 429, 'RATE_LIMITED');
});

test('a code works until its fifth minute ends', async () => {
  const { phone, code } = await receiveCode();
  clock.advanceTime(5 * MINUTE_MS - 1);
  await expectSuccess(submitCode(phone, code));
});

test('a code expires after five minutes', async () => {
  const { phone, code } = await receiveCode();
  clock.advanceTime(5 * MINUTE_MS);
  await expectError(submitCode(phone, code), 400, 'SMS_CODE_EXPIRED');
});

test('a code works once, even in parallel', async () => {
  const { phone, code } = await receiveCode();
  assert.deepEqual(await countOutcomes(4, () => submitCode(phone, code)), {
    201: 1,
    SMS_CODE_EXPIRED: 3,
  });
});

test('a reset code cannot register', async () => {
  const { phone, code } = await receiveCode(generatePhone(), 'reset');
  await expectError(submitCode(phone, code), 400, 'SMS_CODE_EXPIRED');
});

test('a wrong code names the code field', async () => {
  const { phone, wrongCode } = await receiveCode();
  const error = await expectError(submitCode(phone, wrongCode), 400, 'WRONG_SMS_CODE');
  assert.deepEqual(Object.keys(error.fields), ['code']);
});

test('only five of many parallel guesses are checked', async () => {
  const { phone, wrongCode } = await receiveCode();
  assert.deepEqual(await countOutcomes(20, () => submitCode(phone, wrongCode)), {
    WRONG_SMS_CODE: 5,
    SMS_CODE_EXPIRED: 15,
  });
});

test('the right code is refused after five wrong ones', async () => {
  const { phone, code, wrongCode } = await receiveCode();
  await countOutcomes(5, () => submitCode(phone, wrongCode));
  await expectError(submitCode(phone, code), 400, 'SMS_CODE_EXPIRED');
});

test('a new code has its own five attempts', async () => {
  const { phone, wrongCode } = await receiveCode();
  await countOutcomes(5, () => submitCode(phone, wrongCode));
  clock.advanceTime(MINUTE_MS);
  const { code } = await receiveCode(phone);
  await expectSuccess(submitCode(phone, code));
});

test('an invalid password does not use up the code', async () => {
  const { phone, code } = await receiveCode();
  await expectError(submitCode(phone, code, 'short1'), 400, 'INVALID_INPUT');
  await expectSuccess(submitCode(phone, code));
});

test('a failed send answers 503 and can be retried at once', async (t) => {
  const phone = generatePhone();
  failNextSend(t);
  await expectError(requestCode(phone), 503, 'SMS_UNAVAILABLE');
  await expectSuccess(requestCode(phone));
});

test('a send that never settles answers 503 and can be retried at once', async (t) => {
  const phone = generatePhone();
  t.mock.method(sms, 'send', () => new Promise(() => {}), { times: 1 });
  await expectError(requestCode(phone), 503, 'SMS_UNAVAILABLE');
  await expectSuccess(requestCode(phone));
});

test('a failed send leaves the previous code valid', async (t) => {
  const { phone, code } = await receiveCode();
  clock.advanceTime(MINUTE_MS);
  failNextSend(t);
  await expectError(requestCode(phone), 503, 'SMS_UNAVAILABLE');
  await expectSuccess(submitCode(phone, code));
});

test('a failed send is logged without the phone', async (t) => {
  const phone = generatePhone();
  failNextSend(t);
  await requestCode(phone);
  assert.match(testServer.logLines.at(-1), /SMS_UNAVAILABLE/);
  assert.doesNotMatch(testServer.logLines.at(-1), new RegExp(phone));
});
