import { createHmac } from 'node:crypto';

const KEY = 'showfinch-disk-store';

/** The one request that a signed URL allows. */
export interface Grant {
  method: 'GET' | 'PUT';
  path: string;
  bytes?: number;
}

function signatureOf({ method, path, bytes }: Grant, expires: number): string {
  return createHmac('sha256', KEY).update([method, path, bytes, expires].join('\n')).digest('hex');
}

export function signedQuery(grant: Grant, lifetimeSeconds: number): string {
  const expires = Math.round(Date.now() + lifetimeSeconds * 1000);
  return `expires=${expires}&signature=${signatureOf(grant, expires)}`;
}

export function isGranted(grant: Grant, query: Record<string, unknown>): boolean {
  const expires = Number(query.expires);
  return expires > Date.now() && query.signature === signatureOf(grant, expires);
}
