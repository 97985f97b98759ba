import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { computeKeyedHash, computeRequestHash } from './hash.ts';

const config = { AUTH_SECRET: 'a-secret-that-only-the-test-suite-uses' };

test.each([0, 1, 1_000_000])(
  'computeRequestHash of %i bytes equals the hash that stored idempotency keys hold',
  async (byteCount) => {
    const body = randomBytes(byteCount);

    expect(await computeRequestHash(config, '/tasks', body)).toBe(
      computeKeyedHash(config, 'request', '/tasks', body.toString('base64')),
    );
  },
);

test('computeRequestHash lets other callbacks run while it hashes a large body', async () => {
  const callback = vi.fn();

  const hash = computeRequestHash(config, '/tasks', Buffer.alloc(1_000_000));
  setImmediate(callback);
  await hash;

  expect(callback).toHaveBeenCalled();
});
