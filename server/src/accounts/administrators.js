import { newAdministratorSchema } from '@milepost/rules/schemas/account';
import { ApiError } from '../http/ApiError.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createAdministratorSession } from './sessions.js';

/** Throws a ZodError for invalid `credentials`, which no route has validated. */
export async function createAdministrator({ db, clock }, credentials) {
  const { username, password } = newAdministratorSchema.parse(credentials, { reportInput: true });
  return db
    .insertInto('administrators')
    .values({ username, passwordHash: await hashPassword(password), createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returning(['id', 'username'])
    .executeTakeFirstOrThrow(() => new ApiError('USERNAME_TAKEN'));
}

export async function signInAdministrator({ db, clock }, { username, password, ipAddress }) {
  const administrator = await db
    .selectFrom('administrators')
    .select(['id', 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();
  const isCorrect = await verifyPassword(db, {
    accountKey: `administrator:${username}`,
    ipAddress,
    password,
    passwordHash: administrator?.passwordHash,
  });
  if (!isCorrect) throw new ApiError('WRONG_ADMINISTRATOR_CREDENTIALS', { field: 'password' });

  return db
    .transaction()
    .execute((transaction) => createAdministratorSession(transaction, clock, administrator.id));
}
