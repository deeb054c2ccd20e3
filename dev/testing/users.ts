import type { Caller } from '@showfinch/functions/src/core/caller';
import { users } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { originOf } from '../addresses';
import { currentBackend } from '../backend/backend';
import { postJson } from './api';

/** Serves as a handler's `caller` and as the user of `call`. */
export interface TestUser extends Caller {
  idToken: string;
  /** For the client SDK's `signInWithCustomToken`. */
  customToken: string;
}

/** Tests share one backend, so each takes addresses of its own. */
export function uniqueEmail(): string {
  return `user-${randomUUID().replaceAll('-', '').slice(0, 12)}@example.test`;
}

export async function idTokenFor(customToken: string): Promise<string> {
  const api = `${originOf(currentBackend(), 'auth')}/identitytoolkit.googleapis.com/v1`;
  const { idToken } = await postJson<{ idToken: string }>(
    `${api}/accounts:signInWithCustomToken?key=any`,
    { token: customToken, returnSecureToken: true },
  );
  return idToken;
}

export async function sessionOf({ auth }: Server, account: Caller): Promise<TestUser> {
  const customToken = await auth.createCustomToken(account.uid);
  return { ...account, customToken, idToken: await idTokenFor(customToken) };
}

/** A signed-in account with no organization, made without the mail and the code. */
export async function aUser(
  server: Server,
  { displayName = 'Sam Sample', email = uniqueEmail() } = {},
): Promise<TestUser> {
  const { uid } = await server.auth.createUser({ email, emailVerified: true });
  await users(server.db).doc(uid).set({ email, displayName, createdAt: Timestamp.now() });
  return sessionOf(server, { uid, email, displayName });
}
