import {
  getDoc,
  runTransaction,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import { errorCodeOf } from '../utils/app-error';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';

/**
 * Writes to Firestore, or fails within the SDK's 15 s. Outside a transaction, a write that can't be
 * sent looks saved and waits in memory, where closing the app loses it.
 */
export async function write({ db }: Backend, make: (changes: Transaction) => void): Promise<void> {
  await runTransaction(db, async (changes) => make(changes), { maxAttempts: 1 }).catch(rethrow);
}

/** Creates a document that the rules let nobody overwrite. One that is there already is no failure. */
export async function createOnce(
  backend: Backend,
  reference: DocumentReference,
  fields: object,
): Promise<void> {
  try {
    await write(backend, (changes) => changes.set(reference, fields));
  } catch (error) {
    if (errorCodeOf(error) !== 'notAllowed') throw error;
    const earlier = await getDoc(reference).catch(rethrow);
    if (!earlier.exists()) throw error;
  }
}
