import type { User } from '@showfinch/contracts';
import { signInWithCustomToken } from 'firebase/auth';
import type { Backend } from './backend';
import { call } from './call';
import { rethrow } from './firebase-errors';
import { getUser } from './user-service';

export async function requestCode(backend: Backend, email: string): Promise<void> {
  await call(backend, 'requestCode', { email });
}

export async function signInWithCode(backend: Backend, email: string, code: string): Promise<User> {
  const { token } = await call(backend, 'verifyCode', { email, code });
  return signInWithToken(backend, token);
}

export async function signInWithToken(backend: Backend, token: string): Promise<User> {
  const { user } = await signInWithCustomToken(backend.auth, token).catch(rethrow);
  return getUser(backend, user.uid);
}
