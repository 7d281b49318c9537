import { sql } from 'kysely';
import { connectDatabase } from '../database/connectDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';

/** Connects and migrates. An error never quotes `databaseUrl`, which can hold a password. */
export async function openDatabase(databaseUrl) {
  const db = connectDatabase(databaseUrl);
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    // A refusal from a host with several addresses is an AggregateError without a message.
    throw new Error(
      `Cannot connect to the PostgreSQL database in DATABASE_URL: ${error.message || error.code}`,
    );
  }
  await migrateDatabase(databaseUrl);
  return db;
}
