import { setTimeout as sleep } from 'node:timers/promises';

// Exceeds the longest recovery: an email claim expires after two minutes, then its job must run.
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
