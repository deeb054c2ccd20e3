import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

/** Where a request came from, for rate limits. */
export interface Client {
  address: string;
}

type Request = Pick<IncomingMessage, 'headers'>;

/** One home or phone has a whole /64 of IPv6 addresses. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return `${groups.slice(0, 4).join(':')}::/64`;
}

function hopsOf({ headers }: Request): string[] {
  const forwardedFor = String(headers['x-forwarded-for'] ?? 'unknown');
  return forwardedFor.split(',').map((hop) => networkOf(hop.trim()));
}

/** Who connected to Google's front end, which adds this entry itself. It can't be forged. */
export function clientAddress(request: Request): string {
  return hopsOf(request).slice(-1).join();
}

/**
 * Tells apart the visitors behind Firebase Hosting, who share its `clientAddress`. Someone who
 * calls the function directly can vary it, so a limit on it needs a wider one on `clientAddress`.
 */
export function visitorAddress(request: Request): string {
  return hopsOf(request).slice(-2, -1)[0] ?? clientAddress(request);
}
