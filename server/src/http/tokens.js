import { hash, randomBytes, randomInt } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored hashed, so a copy of the database grants no session. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

export function generateSixDigitCode() {
  return String(randomInt(1_000_000)).padStart(6, '0');
}
