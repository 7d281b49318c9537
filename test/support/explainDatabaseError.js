import pg from 'pg';

const SETTING_ADVICE = [
  'Put the address of your PostgreSQL server in a file named .env in the project root:',
  '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres',
];
const ROLE_ADVICE = [
  'To create a role that may create databases, run as a PostgreSQL administrator:',
  '  createuser --createdb --pwprompt milepost',
];
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Returns what to do about `error`, raised while connecting to `databaseUrl` or creating it. */
export function explainDatabaseError(error, databaseUrl) {
  const { host, username } = new URL(databaseUrl);
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return [
      `The role "${username}" may not create databases. Run as a PostgreSQL administrator:`,
      `  ALTER ROLE "${username}" CREATEDB;`,
    ].join('\n');
  }
  // SQLSTATE class 28 is a failed authorization. pg reports a missing password as a SASL error.
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    const cause = `PostgreSQL at ${host} refused the role "${username}": it is unknown, or its password is missing or wrong.`;
    return [cause, ...SETTING_ADVICE, ...ROLE_ADVICE].join('\n');
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL at ${host} answered: ${error.message}`;

  const cause = `Cannot reach PostgreSQL at ${host} (${error.message || error.code}). Check that it is running.`;
  return [cause, ...SETTING_ADVICE].join('\n');
}
