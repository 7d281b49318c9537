import { lockUser } from '../database/lockUser.js';
import { ApiError } from '../http/ApiError.js';

export const USER_COLUMNS = ['users.id', 'users.phone', 'users.roles', 'users.createdAt'];

/** Returns undefined when `phone` has no account. */
export async function findPasswordHash(db, phone) {
  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return user?.passwordHash;
}

export function getUser({ db }, userId) {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('INVALID_TOKEN'));
}

/** Adding a role that the account already holds changes nothing. */
export function addRole({ db }, userId, role) {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const user = await getUser({ db: transaction }, userId);
    const roles = [...new Set([...user.roles, role])];
    await transaction.updateTable('users').set({ roles }).where('id', '=', userId).execute();
    return { ...user, roles };
  });
}
