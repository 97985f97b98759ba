import { client, readData } from './client';
import type { Schemas } from './types';

/** Never cached, because an unused key can become used at any time. */
export function fetchIdempotencyKeyStatus(key: string): Promise<Schemas['IdempotencyKeyStatus']> {
  return readData(client.GET('/me/idempotency-key', { params: { query: { key } } }));
}
