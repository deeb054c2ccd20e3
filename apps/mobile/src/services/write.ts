import { runTransaction, type Transaction } from 'firebase/firestore';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';

/**
 * Writes to Firestore, or fails within the SDK's 15 s. Outside a transaction, a write that can't be
 * sent looks saved and waits in memory, where closing the app loses it.
 */
export async function write({ db }: Backend, make: (changes: Transaction) => void): Promise<void> {
  await runTransaction(db, async (changes) => make(changes), { maxAttempts: 1 }).catch(rethrow);
}
