import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Yields `items`, and lets other requests run between batches of them. */
export async function* iterateInBatches<Item>(items: Item[]): AsyncGenerator<Item> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await setImmediate();
    yield* items.slice(start, start + BATCH_SIZE);
  }
}
