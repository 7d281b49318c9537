import { ApiError } from '../http/ApiError.js';
import { hashPassword, resetPasswordAttempts, verifyPassword } from './passwords.js';
import { createUserSession } from './sessions.js';
import { consumeSmsCode } from './smsCodes.js';
import { findPasswordHash, USER_COLUMNS } from './users.js';

function createCredentialsError() {
  return new ApiError('WRONG_CREDENTIALS', { field: 'password' });
}

/** Checks `code` first, so that only the holder of `phone` learns whether it is registered. */
export async function registerUser(context, { phone, password, code, role }) {
  const { db, clock } = context;
  await consumeSmsCode(context, { phone, purpose: 'register', code });
  const passwordHash = await hashPassword(password);
  await resetPasswordAttempts(db, phone);

  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ phone, passwordHash, roles: [role], createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('phone').doNothing())
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(() => new ApiError('PHONE_ALREADY_REGISTERED', { field: 'phone' }));
    return { ...(await createUserSession(transaction, clock, user.id)), user };
  });
}

export async function signInUser({ db, clock }, { phone, password, ipAddress }) {
  const passwordHash = await findPasswordHash(db, phone);
  const attempt = { accountKey: phone, ipAddress, password, passwordHash };
  if (!(await verifyPassword(db, attempt))) throw createCredentialsError();

  return db.transaction().execute(async (transaction) => {
    // With this lock, a concurrent password change either revokes the session or prevents it.
    const user = await transaction
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where((eb) => eb.and({ phone, passwordHash }))
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return { ...(await createUserSession(transaction, clock, user.id)), user };
  });
}
