import { spawn } from 'node:child_process';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@milepost/test/support/expoCli';

export const DEFAULT_EXPO_PORT = 8081;

/** Runs `expo start` in `projectDirectory`. When either process ends, so does the other. */
export function startExpo({ projectDirectory, expoArguments, environment, stdio }) {
  // The flag makes "localhost" mean 127.0.0.1 on every operating system.
  const nodeArguments = ['--dns-result-order=ipv4first', EXPO_CLI_PATH, 'start', ...expoArguments];
  const expoProcess = spawn(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });

  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expoProcess.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill());
}
