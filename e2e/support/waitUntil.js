import { setTimeout as waitMs } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Resolves to the first truthy result of getValue. */
export async function waitUntil(getValue, { timeoutMs = 120_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue}`);
}
