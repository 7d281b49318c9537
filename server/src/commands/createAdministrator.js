import { text as readText } from 'node:stream/consumers';
import promptForPassword from '@inquirer/password';
import { describeIssue } from '@milepost/rules/issues';
import { formatMessage, getFieldLabel } from '@milepost/rules/messages';
import { ZodError } from 'zod';
import { createAdministrator } from '../accounts/administrators.js';
import { systemClock } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { readSettings } from '../settings.js';
import { openDatabase } from './openDatabase.js';

async function readPassword() {
  if (!process.stdin.isTTY) return readText(process.stdin);

  const password = await promptForPassword({ message: 'Password:', mask: true });
  const confirmation = await promptForPassword({ message: 'Repeat the password:', mask: true });
  if (confirmation !== password) throw new Error(formatMessage('PASSWORD_MISMATCH', 'en'));
  return password;
}

function describeError(error) {
  if (error instanceof ApiError) return formatMessage(error.code, 'en');
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return `${getFieldLabel(issue.path[0], 'en')}: ${describeIssue(issue, 'en')}`;
  }
  return error.message;
}

async function runCommand(commandArguments) {
  if (commandArguments.length !== 1 || commandArguments[0].startsWith('-')) {
    throw new Error(
      'Usage: npm run admin:create -- NAME\nThe password is read from a prompt or standard input.',
    );
  }
  const db = await openDatabase(readSettings(['DATABASE_URL']).DATABASE_URL);
  const credentials = { username: commandArguments[0], password: await readPassword() };
  const { username } = await createAdministrator({ db, clock: systemClock }, credentials);
  await db.destroy();
  console.log(`Created the administrator "${username}".`);
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
