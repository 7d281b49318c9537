import { ApiError } from '../http/ApiError.js';

/** Serializes the transactions of one account, for rules that span several of its rows. */
export async function lockUser(transaction, userId) {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('INVALID_TOKEN'));
}
