import { createHmac } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Config } from '../config.ts';

// A multiple of 3, so that the Base64 of each chunk has no padding and the chunks concatenate.
const CHUNK_BYTES = 3 * 128 * 1024;

/** Returns an HMAC of `parts`. `purpose` keeps the hashes of different uses unrelated. */
export function computeKeyedHash(config: Config, purpose: string, ...parts: string[]): string {
  return createHmac('sha256', config.AUTH_SECRET)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');
}

/**
 * Equals `computeKeyedHash(config, 'request', path, body.toString('base64'))`, but lets other requests
 * run between the chunks of a large `body`.
 */
export async function computeRequestHash(
  config: Config,
  path: string,
  body: Buffer,
): Promise<string> {
  const hmac = createHmac('sha256', config.AUTH_SECRET);
  hmac.update(`["request",${JSON.stringify(path)},"`);
  for (let offset = 0; offset < body.byteLength; offset += CHUNK_BYTES) {
    await setImmediate();
    hmac.update(body.toString('base64', offset, offset + CHUNK_BYTES));
  }
  return hmac.update('"]').digest('base64url');
}
