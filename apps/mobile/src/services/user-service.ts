import type { User } from '@showfinch/contracts';
import { doc, getDoc } from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { rethrow } from './firebase-errors';
import { fromSnapshot, liveDocument, type Live } from './live';
import { write } from './write';

export async function getUser({ db }: Backend, uid: string): Promise<User> {
  return fromSnapshot(await getDoc(doc(db, 'users', uid)).catch(rethrow));
}

export function liveUser({ db }: Backend, uid: string): Live<User | null> {
  return liveDocument(doc(db, 'users', uid));
}

export function renameUser(backend: Backend, uid: string, displayName: string): Promise<void> {
  const reference = doc(backend.db, 'users', uid);
  return write(backend, (changes) => changes.update(reference, { displayName }));
}

export function deleteAccount(backend: Backend): Promise<void> {
  return call(backend, 'deleteAccount', null);
}
