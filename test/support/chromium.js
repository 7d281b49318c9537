import { loadEnvironmentFile } from '@milepost/server/settings';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns Playwright's launch options for the installed browser. */
export function getChromiumLaunchOptions() {
  loadEnvironmentFile();
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable in .env.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
