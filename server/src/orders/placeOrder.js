import { hash } from 'node:crypto';
import { lockUser } from '../database/lockUser.js';
import { ApiError } from '../http/ApiError.js';
import { generateSixDigitCode } from '../http/tokens.js';
import { selectCustomerOrders } from './customerOrders.js';
import { insertOrder } from './insertOrder.js';
import { buildMailingDraft } from './mailingDraft.js';
import { buildProductDraft } from './productDraft.js';

const MAX_INSERT_ATTEMPTS = 20;

/** Hashes the parsed `input`, treating a null field as an absent one. */
function hashInput(input) {
  const json = JSON.stringify(input, (_key, value) => value ?? undefined);
  return hash('sha256', json, 'base64url');
}

async function findReplayedOrder(db, { userId, idempotencyKey, requestHash }) {
  if (!idempotencyKey) return undefined;
  const order = await selectCustomerOrders(db, userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (order && order.requestHash !== requestHash) {
    const { id: orderId, number } = order;
    throw new ApiError('ORDER_KEY_REUSED', { params: { number }, details: { orderId, number } });
  }
  return order;
}

/**
 * Places an order optimistically: `buildDraft` checks the rules without locks, and `insertOrder`
 * writes only if its data still holds. After a lost race the next draft names what has changed.
 * The idempotency key is read only after a failure: a unique index makes every replay fail.
 */
async function placeOrder({ db, clock }, { customer, input, idempotencyKey }, buildDraft) {
  const { userId, phone: customerPhone } = customer;
  const requestIdentity = { userId, idempotencyKey, requestHash: hashInput(input) };

  for (let attempt = 0; attempt < MAX_INSERT_ATTEMPTS; attempt += 1) {
    let refusal;
    try {
      const now = clock.now();
      const order = await insertOrder(db, {
        ...(await buildDraft(db, { userId, input, now })),
        ...requestIdentity,
        customerPhone,
        note: input.note ?? null,
        redeemCode: generateSixDigitCode(),
        createdAt: now,
      });
      if (order) return { ...order, review: null };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      refusal = error;
    }

    const replayedOrder = await findReplayedOrder(db, requestIdentity);
    if (replayedOrder) return replayedOrder;
    if (refusal) throw refusal;
    // No draft reads the account, so its deletion is detected here: this throws INVALID_TOKEN.
    await lockUser(db, userId);
  }
  throw new ApiError('ORDER_CONTENTION');
}

/** `placement` is `{ customer: { userId, phone }, input, idempotencyKey }`. */
export function placeProductOrder(context, placement) {
  return placeOrder(context, placement, buildProductDraft);
}

/** `placement` is `{ customer: { userId, phone }, input, idempotencyKey }`. */
export function placeMailingOrder(context, placement) {
  return placeOrder(context, placement, buildMailingDraft);
}
