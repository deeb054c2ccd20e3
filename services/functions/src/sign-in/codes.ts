import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_GUESSES,
  type RefusalCode,
} from '@showfinch/contracts';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import { collectionAt, type Ref } from '../core/collections';
import { sha256 } from '../core/digest';
import { Refusal } from '../core/refusal';

interface PendingCode {
  salt: string;
  hash: string;
  guesses: number;
  expiresAt: number;
}

export function pendingCodeOf(db: Firestore, email: string): Ref<PendingCode> {
  return collectionAt<PendingCode>(db, 'signInCodes').doc(sha256(email));
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the address's earlier code. */
export async function saveCode(db: Firestore, email: string, code: string): Promise<void> {
  const salt = randomUUID();
  const expiresAt = Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
  await pendingCodeOf(db, email).set({ salt, hash: sha256(salt + code), guesses: 0, expiresAt });
}

/** Uses the code up, or refuses. */
export async function redeemCode(db: Firestore, email: string, code: string): Promise<void> {
  const ref = pendingCodeOf(db, email);
  // A refusal thrown inside the transaction would undo the count of guesses.
  const fault = await db.runTransaction<RefusalCode | null>(async (transaction) => {
    const pending = (await transaction.get(ref)).data();
    if (!pending || pending.expiresAt.toMillis() <= Date.now()) return 'expiredCode';
    if (pending.guesses >= MAX_CODE_GUESSES) return 'tooManyGuesses';
    if (pending.hash !== sha256(pending.salt + code)) {
      transaction.update(ref, { guesses: pending.guesses + 1 });
      return 'wrongCode';
    }
    transaction.delete(ref);
    return null;
  });
  if (fault) throw new Refusal(fault);
}
