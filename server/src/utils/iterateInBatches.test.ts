import { expect, test } from 'vitest';
import { iterateInBatches } from './iterateInBatches.ts';

test('iterateInBatches yields every item and lets a callback run before the last', async () => {
  const items = Array.from({ length: 250 }, (_, index) => index);
  const events = [];

  for await (const item of iterateInBatches(items)) {
    if (item === 0) setImmediate(() => events.push('callback'));
    events.push(item);
  }

  expect(events).toEqual(items.toSpliced(100, 0, 'callback'));
});
