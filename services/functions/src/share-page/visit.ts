import { clientAddress, visitorAddress } from '../core/client';
import type { HttpRequest, HttpResponse } from '../core/define';
import type { Admission } from '../sharing/access';
import { UNLOCK_LIFETIME_MS } from '../sharing/password-lock';
import type { Visitor } from '../sharing/visitor';

/** Firebase Hosting passes on no cookie but this one. Its path keeps one for each recording. */
const UNLOCK_COOKIE = '__session';
const UNLOCK_IN_HEADER = new RegExp(`(?:^|; )${UNLOCK_COOKIE}=([^;]+)`);

export function formField(request: HttpRequest, name: string): string | undefined {
  const value = (request.body as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : undefined;
}

/** A browser is never signed in. */
export function visitorOf(request: HttpRequest): Visitor {
  return {
    caller: null,
    address: visitorAddress(request),
    gateway: clientAddress(request),
    password: formField(request, 'password'),
    unlock: request.headers.cookie?.match(UNLOCK_IN_HEADER)?.[1],
  };
}

export function keepUnlock(response: HttpResponse, { recording, unlock }: Admission): void {
  if (!unlock) return;
  response.cookie(UNLOCK_COOKIE, unlock, {
    path: `/s/${recording.shareSlug}`,
    maxAge: UNLOCK_LIFETIME_MS,
    httpOnly: true,
    sameSite: 'lax',
    secure: recording.shareUrl.startsWith('https:'),
  });
}
