import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { getTimeAfter } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { getNetworkKey } from '../http/ipAddresses.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { generateSixDigitCode, hashToken } from '../http/tokens.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;
// Shorter than the app's request timeout, so that the user sees SMS_UNAVAILABLE.
const SEND_TIMEOUT_MS = 10_000;

// Each code allows MAX_CODE_ATTEMPTS guesses, so this also caps the guesses per day.
const PHONE_LIMIT = { name: 'sms-phone', maxAttempts: 20, windowSeconds: 24 * 3600 };
// Thousands of subscribers can share one address behind a carrier's NAT.
const IP_ADDRESS_LIMIT = { name: 'sms-ip', maxAttempts: 2000, windowSeconds: 3600 };

/** Starts the resend interval. Of several parallel callers, exactly one succeeds. */
async function startResendInterval({ db, clock }, { phone, purpose }) {
  const resendAt = getTimeAfter(clock, RESEND_INTERVAL_MS);
  const startedInterval = await db
    .insertInto('smsCodes')
    .values({ phone, purpose, resendAt, expiresAt: resendAt })
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'purpose'])
        .doUpdateSet({ resendAt })
        .where('smsCodes.resendAt', '<=', clock.now()),
    )
    .returning('resendAt')
    .executeTakeFirst();
  if (startedInterval) return;

  const currentInterval = await db
    .selectFrom('smsCodes')
    .select('resendAt')
    .where((eb) => eb.and({ phone, purpose }))
    .executeTakeFirstOrThrow();
  const seconds = Math.max(1, Math.ceil((currentInterval.resendAt - clock.now()) / 1000));
  throw new ApiError('SMS_CODE_RECENTLY_SENT', { params: { seconds }, retryAfterSeconds: seconds });
}

function buildCodeUpdate(db, { phone, purpose }) {
  return db.updateTable('smsCodes').where((eb) => eb.and({ phone, purpose }));
}

async function sendWithTimeout(sms, message) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const error = new DOMException(`sms.send exceeded ${SEND_TIMEOUT_MS} ms`, 'TimeoutError');
    timer = setTimeout(reject, SEND_TIMEOUT_MS, error);
  });
  try {
    await Promise.race([sms.send(message), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Sends a new code. A failed send leaves the previous code valid and allows an immediate retry. */
export async function sendSmsCode(context, { phone, purpose, ipAddress }) {
  const { db, sms, clock } = context;
  const phoneLimiter = createRateLimiter(db, PHONE_LIMIT);
  const codeUpdate = buildCodeUpdate(db, { phone, purpose });
  await createRateLimiter(db, IP_ADDRESS_LIMIT).consumeAttempt(getNetworkKey(ipAddress));
  await startResendInterval(context, { phone, purpose });

  const code = generateSixDigitCode();
  try {
    await phoneLimiter.consumeAttempt(phone);
    await sendWithTimeout(sms, { phone, code, purpose }).catch(async (cause) => {
      await phoneLimiter.refundAttempt(phone);
      throw new ApiError('SMS_UNAVAILABLE', { cause });
    });
  } catch (error) {
    await codeUpdate.set({ resendAt: clock.now() }).execute();
    throw error;
  }

  const expiresAt = getTimeAfter(clock, CODE_LIFETIME_MS);
  await codeUpdate.set({ codeHash: hashToken(code), attemptCount: 0, expiresAt }).execute();
  return {
    resendAfterSeconds: RESEND_INTERVAL_MS / 1000,
    expiresInSeconds: CODE_LIFETIME_MS / 1000,
  };
}

/**
 * Invalidates `code` if it is correct, and throws otherwise. One statement counts the attempt and
 * clears a matching hash, so parallel requests get neither extra attempts nor a second use.
 */
export async function consumeSmsCode({ db, clock }, { phone, purpose, code }) {
  const attempt = await buildCodeUpdate(db, { phone, purpose })
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      codeHash: eb.fn('nullif', ['codeHash', eb.val(hashToken(code))]),
    }))
    .where('codeHash', 'is not', null)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!attempt) throw new ApiError('SMS_CODE_EXPIRED', { field: 'code' });
  if (attempt.codeHash !== null) throw new ApiError('WRONG_SMS_CODE', { field: 'code' });
}
