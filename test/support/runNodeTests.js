// Lists the test files explicitly: Node 20 expands no glob, and Node 22 accepts no directory.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// Each test file opens its own pools; this stays below PostgreSQL's default of 100 connections.
const TEST_CONCURRENCY = 2;

function listTestFiles(directoryName) {
  const directory = path.join(import.meta.dirname, '..', directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(directory, fileName));
}

const testFiles = process.argv.slice(2).flatMap(listTestFiles);
const nodeOptions = ['--test', '--test-reporter=spec', `--test-concurrency=${TEST_CONCURRENCY}`];
const { status } = spawnSync(process.execPath, [...nodeOptions, ...testFiles], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
