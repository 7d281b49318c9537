import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './ApiError.js';
import { hashToken } from './tokens.js';

/**
 * Creates a fixed-window limiter that all servers share through PostgreSQL. Call `consumeAttempt`
 * before checking a guess, so that parallel guesses count. Inside a transaction, pass it as `db`:
 * the outer instance would wait for a second pooled connection while the first is held. Keys are
 * stored hashed, which bounds their length.
 */
export function createRateLimiter(db, { name, maxAttempts, windowSeconds }) {
  async function executeQuery({ text, values }) {
    const { rows, numAffectedRows } = await db.executeQuery(CompiledQuery.raw(text, values));
    return { rows, rowCount: Number(numAffectedRows ?? rows.length) };
  }

  const limiter = new RateLimiterPostgres({
    storeClient: { query: executeQuery },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxAttempts,
    duration: windowSeconds,
  });

  return {
    /** Counts one attempt for `key`. Throws RATE_LIMITED when it exceeds `maxAttempts`. */
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashToken(key));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? createRateLimitError(rejection.msBeforeNext)
          : rejection;
      }
    },

    /** Uncounts one attempt for `key`, so that only failures accumulate. */
    async refundAttempt(key) {
      await limiter.reward(hashToken(key));
    },

    async resetAttempts(key) {
      await limiter.delete(hashToken(key));
    },
  };
}
