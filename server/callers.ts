import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

/** An IPv6 subscriber holds a whole /64, so its first four groups stand for it. */
function subscriberOf(address: string): string {
  // An IPv4 address may come mapped into IPv6, and some proxies add the port to either kind.
  const [ipv4] = /\d+(\.\d+){3}/.exec(address) ?? [];
  const ipv6 = address.replace(/^\[|\].*$/g, '');
  if (ipv4 || !isIPv6(ipv6)) return ipv4 ?? address;
  const [head = [], tail = []] = ipv6.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

/**
 * Tells callers apart by a keyed hash, so that no address outlives its request. Each of `proxies` trusted proxies
 * appends the address that it saw to X-Forwarded-For; whatever stands before those is the caller's own claim.
 */
export function createCallerNames(proxies: number) {
  const key = randomBytes(16);
  return ({ headers, socket }: IncomingMessage): string => {
    const forwarded = headers['x-forwarded-for']?.toString().split(',') ?? [];
    const hops = [...forwarded, socket.remoteAddress ?? ''];
    const address = hops[Math.max(hops.length - 1 - proxies, 0)] ?? '';
    return createHmac('sha256', key).update(subscriberOf(address.trim())).digest('base64');
  };
}
