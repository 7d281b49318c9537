import { execSync } from 'node:child_process';
import path from 'node:path';
import { serveWebBuild } from '../../support/webBuild.js';

/** Builds the console and the app, unless TEST_APP_URL names an app that is already served. */
export default async function prepareBuilds() {
  if (process.env.TEST_APP_URL) return undefined;

  execSync('npm run build', { cwd: path.join(import.meta.dirname, '../../..'), stdio: 'inherit' });
  const { url, stopServer } = await serveWebBuild();
  process.env.TEST_APP_URL = url;
  return stopServer;
}
