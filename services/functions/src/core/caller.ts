import type { Firestore } from 'firebase-admin/firestore';
import { users } from './collections';

export interface Caller {
  uid: string;
  email: string;
  displayName: string;
}

/** An ID token outlives its account by an hour, so only `users/{uid}` proves that one exists. */
export async function findCaller(db: Firestore, uid: string | undefined): Promise<Caller | null> {
  if (!uid) return null;
  const user = (await users(db).doc(uid).get()).data();
  return user ? { uid, email: user.email, displayName: user.displayName } : null;
}
