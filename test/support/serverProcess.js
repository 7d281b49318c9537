import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const COMMANDS_URL = new URL('../../server/src/commands/', import.meta.url);
const SMS_MODULE_PATH = fileURLToPath(new URL('../standIns/consoleSms.js', import.meta.url));

/**
 * Spawns a file of server/src/commands on the given database and media directory. Every setting is
 * defined, so a developer's .env has no effect. `exited` resolves to `{ exitCode, output }`.
 */
export function spawnCommand(
  fileName,
  { databaseUrl, mediaDirectory },
  { commandArguments = [], settings, cwd } = {},
) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
    SMS_MODULE: SMS_MODULE_PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: '',
    ...settings,
  };
  const scriptPath = fileURLToPath(new URL(fileName, COMMANDS_URL));
  const child = spawn(process.execPath, [scriptPath, ...commandArguments], { env, cwd });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  /** Resolves to the match once the output matches `pattern`. Rejects if the process exits first. */
  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      if (child.stdout.readableEnded) throw new Error(`Exited before ${pattern}:\n${output}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
    return pattern.exec(output);
  }

  return { child, exited, waitForOutput };
}

/** Runs the production server in a process of its own, and resolves when it listens. */
export async function startServerProcess(storage, options) {
  const command = spawnCommand('start.js', storage, options);
  const [, url] = await command.waitForOutput(/Server listening at (http:[^"]+)"/);

  function stopProcess(signal = 'SIGTERM') {
    command.child.kill(signal);
    return command.exited;
  }

  return { ...command, url, stopProcess };
}
