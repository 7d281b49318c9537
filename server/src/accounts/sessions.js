import { DAY_MS, HOUR_MS, MINUTE_MS } from '@milepost/rules/chinaTime';
import { getTimeAfter } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { generateToken, hashToken } from '../http/tokens.js';
import { USER_COLUMNS } from './users.js';

const ACCESS_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;
// The console has no refresh token, so its access token covers a working day.
const ADMINISTRATOR_SESSION_LIFETIME_MS = 8 * HOUR_MS;

async function insertSession(transaction, session) {
  const { id } = await transaction
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function issueAccessToken(transaction, sessionId, expiresAt) {
  const accessToken = generateToken();
  await transaction
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(accessToken), sessionId, expiresAt })
    .execute();
  return accessToken;
}

export async function createUserSession(transaction, clock, userId) {
  const refreshToken = generateToken();
  const sessionId = await insertSession(transaction, {
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: getTimeAfter(clock, REFRESH_TOKEN_LIFETIME_MS),
  });
  const expiresAt = getTimeAfter(clock, ACCESS_TOKEN_LIFETIME_MS);
  return { accessToken: await issueAccessToken(transaction, sessionId, expiresAt), refreshToken };
}

export async function createAdministratorSession(transaction, clock, administratorId) {
  const expiresAt = getTimeAfter(clock, ADMINISTRATOR_SESSION_LIFETIME_MS);
  const sessionId = await insertSession(transaction, { administratorId, expiresAt });
  return { accessToken: await issueAccessToken(transaction, sessionId, expiresAt) };
}

/** Extends the session without rotating `refreshToken`, so a lost response can be retried. */
export function refreshSession({ db, clock }, refreshToken) {
  return db.transaction().execute(async (transaction) => {
    const { sessionId, ...user } = await transaction
      .updateTable('sessions')
      .from('users')
      .set({ expiresAt: getTimeAfter(clock, REFRESH_TOKEN_LIFETIME_MS) })
      .whereRef('users.id', '=', 'sessions.userId')
      .where('refreshTokenHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', clock.now())
      .returning(['sessions.id as sessionId', ...USER_COLUMNS])
      .executeTakeFirstOrThrow(() => new ApiError('INVALID_TOKEN'));
    const expiresAt = getTimeAfter(clock, ACCESS_TOKEN_LIFETIME_MS);
    const accessToken = await issueAccessToken(transaction, sessionId, expiresAt);
    return { accessToken, refreshToken, user };
  });
}

export async function revokeSession({ db }, sessionId) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function revokeUserSessions(transaction, userId, { exceptSessionId = null } = {}) {
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId)
    .execute();
}
