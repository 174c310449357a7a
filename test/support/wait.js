import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it gives a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${getValue}`);
}

/** Calls `run(index)` `count` times at once. */
export function runInParallel(count, run) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
