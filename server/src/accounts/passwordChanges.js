import { ApiError } from '../http/ApiError.js';
import { hashPassword, resetPasswordAttempts, verifyPassword } from './passwords.js';
import { revokeUserSessions } from './sessions.js';
import { consumeSmsCode } from './smsCodes.js';
import { findPasswordHash } from './users.js';

/** Returns the stored hash if `password` is that of `actor`. Otherwise throws, naming `field`. */
export async function confirmCurrentPassword(db, actor, { password, ipAddress, field }) {
  const passwordHash = await findPasswordHash(db, actor.phone);
  const attempt = { accountKey: actor.phone, ipAddress, password, passwordHash };
  if (!(await verifyPassword(db, attempt))) throw new ApiError('WRONG_PASSWORD', { field });
  return passwordHash;
}

/** Sets `newPassword` and revokes every session except that of `actor`. */
export async function changePassword({ db }, actor, { currentPassword, newPassword, ipAddress }) {
  const field = 'currentPassword';
  const confirmation = { password: currentPassword, ipAddress, field };
  const currentPasswordHash = await confirmCurrentPassword(db, actor, confirmation);
  const passwordHash = await hashPassword(newPassword);

  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', actor.userId)
      .where('passwordHash', '=', currentPasswordHash)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('WRONG_PASSWORD', { field }));
    await revokeUserSessions(transaction, actor.userId, { exceptSessionId: actor.sessionId });
  });
}

/** Sets `password`, revokes every session and clears the count of wrong passwords. */
export async function resetPassword(context, { phone, code, password }) {
  const { db } = context;
  await consumeSmsCode(context, { phone, purpose: 'reset', code });
  const passwordHash = await hashPassword(password);

  await db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('phone', '=', phone)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('PHONE_NOT_REGISTERED', { field: 'phone' }));
    await revokeUserSessions(transaction, user.id);
  });
  await resetPasswordAttempts(db, phone);
}
