import { hash, verify } from '@node-rs/argon2';
import { getNetworkKey } from '../http/ipAddresses.js';
import { createRateLimiter } from '../http/rateLimiter.js';

const ACCOUNT_LIMIT = { name: 'password-account', maxAttempts: 10, windowSeconds: 15 * 60 };
// Thousands of subscribers can share one address behind a carrier's NAT.
const IP_ADDRESS_LIMIT = { name: 'password-ip', maxAttempts: 1000, windowSeconds: 15 * 60 };

/** Hashes with the library's defaults: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password) {
  return hash(password);
}

export function resetPasswordAttempts(db, accountKey) {
  return createRateLimiter(db, ACCOUNT_LIMIT).resetAttempts(accountKey);
}

/**
 * Returns whether `password` matches `passwordHash`, counting failures against `accountKey` and
 * `ipAddress`. An unknown account has no `passwordHash`, and is limited and timed like a known one.
 */
export async function verifyPassword(db, { accountKey, ipAddress, password, passwordHash }) {
  const ipAddressLimiter = createRateLimiter(db, IP_ADDRESS_LIMIT);
  const networkKey = getNetworkKey(ipAddress);
  await ipAddressLimiter.consumeAttempt(networkKey);
  await createRateLimiter(db, ACCOUNT_LIMIT).consumeAttempt(accountKey);

  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  if (!(await verify(passwordHash, password))) return false;

  await Promise.all([
    ipAddressLimiter.refundAttempt(networkKey),
    resetPasswordAttempts(db, accountKey),
  ]);
  return true;
}
