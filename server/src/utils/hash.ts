import { createHmac } from 'node:crypto';
import type { Config } from '../config.ts';

/** Returns an HMAC of `parts`. `purpose` keeps the hashes of different uses unrelated. */
export function computeKeyedHash(config: Config, purpose: string, ...parts: string[]): string {
  return createHmac('sha256', config.AUTH_SECRET)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');
}
