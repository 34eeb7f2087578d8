// The client keys of rate limits and concurrency limits.

import ipaddr from 'ipaddr.js';
import type { Session } from '../auth/sessions';

/** An IPv4 address, or the /64 of an IPv6 address: one subscriber has a whole /64. */
export function getNetworkKey(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;

  const address = ipaddr.process(ipAddress);
  return 'parts' in address
    ? `${new ipaddr.IPv6(address.parts.fill(0, 4)).toString()}/64`
    : address.toString();
}

/** The user id of a signed-in client, because many users share a carrier's address. */
export function getClientKey(client: {
  session: Session | null;
  ip: string | undefined;
}): string {
  return client.session?.user.id ?? getNetworkKey(client.ip);
}
