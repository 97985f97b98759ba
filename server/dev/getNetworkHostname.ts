import { networkInterfaces } from 'node:os';

/** Returns this computer's first IPv4 address on a network, or `localhost` if it has none. */
export function getNetworkHostname(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return external?.address ?? 'localhost';
}
