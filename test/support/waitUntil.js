import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 120_000;

/** Polls `checkCondition` until it resolves to true. Rejects after TIMEOUT_MS. */
export async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await checkCondition())) await delay(POLL_INTERVAL_MS, undefined, { signal });
}
