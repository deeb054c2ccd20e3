import type { User } from '@showfinch/contracts';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';
import { fromSnapshot, liveDocument, type Live } from './live';

export async function getUser({ db }: Backend, uid: string): Promise<User> {
  return fromSnapshot(await getDoc(doc(db, 'users', uid)).catch(rethrow));
}

export function liveUser({ db }: Backend, uid: string): Live<User | null> {
  return liveDocument(doc(db, 'users', uid));
}

export function renameUser({ db }: Backend, uid: string, displayName: string): Promise<void> {
  return updateDoc(doc(db, 'users', uid), { displayName }).catch(rethrow);
}
