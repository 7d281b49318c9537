// Compiles the iOS and Android bundles, and fails if either is too large or holds development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@milepost/test/support/expoCli';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(node_modules\/@milepost\/)?(dev|test|bench|server|console)\//;
// Hermes ships no compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

const exportArguments = [
  'export',
  '--clear',
  '--source-maps',
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
];
execFileSync(process.execPath, [EXPO_CLI_PATH, ...exportArguments], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://milepost.example.com' },
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  assert.ok(sources.includes('/app/src/App.js'), `The ${platform} source map has unexpected paths`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle includes ${forbiddenSources}`);

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or test/`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
