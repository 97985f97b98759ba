import { getConnInfo } from '@hono/node-server/conninfo';
import type { RequestContext } from './environment.ts';

/**
 * Returns the client's IP address. Each trusted proxy appends one entry to X-Forwarded-For; entries
 * further left come from the client and are ignored.
 */
export function getClientAddress(c: RequestContext): string {
  const forwardedAddresses = c.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(c).remote.address ?? ''];
  const index = Math.max(0, addresses.length - 1 - c.var.context.config.TRUSTED_PROXY_COUNT);
  return addresses[index]?.trim() ?? '';
}
