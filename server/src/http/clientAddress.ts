import { getConnInfo } from '@hono/node-server/conninfo';
import ipaddr from 'ipaddr.js';
import type { RequestContext } from './environment.ts';

/** Some proxies write `192.0.2.1:443` or `[2001:db8::1]:443`. */
function removePort(entry: string): string {
  return URL.parse(`http://${entry}`)?.hostname.replace(/[[\]]/g, '') ?? entry;
}

/** One subscriber controls a whole IPv6 /64. Every entry that is not an address yields ''. */
function normalizeAddress(entry: string): string {
  const host = ipaddr.isValid(entry) ? entry : removePort(entry);
  if (!ipaddr.isValid(host)) {
    return '';
  }
  const address = ipaddr.process(host);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

/**
 * Returns the client's IPv4 address or IPv6 network, as the subject of rate limits. Each trusted proxy
 * appends one entry to X-Forwarded-For; entries further left come from the client and are ignored.
 */
export function getClientAddress(c: RequestContext): string {
  const forwardedAddresses = c.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(c).remote.address ?? ''];
  const index = Math.max(0, addresses.length - 1 - c.var.context.config.TRUSTED_PROXY_COUNT);
  return normalizeAddress(addresses[index]?.trim() ?? '');
}
