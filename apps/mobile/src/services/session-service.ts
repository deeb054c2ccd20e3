import { onAuthStateChanged, signOut as forgetTokens } from 'firebase/auth';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from './backend';
import { toAppError } from './firebase-errors';

export function signOut({ auth }: Backend): Promise<void> {
  return forgetTokens(auth);
}

export function onSignedOut({ auth }: Backend, listener: () => void): Unsubscribe {
  return onAuthStateChanged(auth, (user) => {
    if (!user) listener();
  });
}

/** Renews an ID token that has run out, and signs out when the server refuses to renew it. */
export async function refreshSession(backend: Backend): Promise<void> {
  try {
    await backend.auth.authStateReady();
    await backend.auth.currentUser?.getIdToken();
  } catch (error) {
    const failure = toAppError(error);
    if (failure.code === 'signedOut') await signOut(backend);
    throw failure;
  }
}
