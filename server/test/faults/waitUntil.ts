import { setTimeout as sleep } from 'node:timers/promises';

// Exceeds the longest recovery: a killed job's heartbeat expires, then the job must run again.
const TIMEOUT_MS = 300_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  intervalMs = 100,
): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(intervalMs);
  }
}
