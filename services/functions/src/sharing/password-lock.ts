import { oneLine } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { collectionAt, type Ref } from '../core/collections';

export const UNLOCK_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** 16 MiB a hash, so that a function serving many requests at once stays within its memory. */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };

/** `recordings/{recordingId}/secrets/password`, which no client can read. */
interface PasswordLock {
  salt: string;
  hash: string;
  /** Signs the unlocks that browsers keep. Replacing it ends them all. */
  unlockKey: string;
}

export function passwordLockOf(db: Firestore, recordingId: string): Ref<PasswordLock> {
  return collectionAt<PasswordLock>(db, `recordings/${recordingId}/secrets`).doc('password');
}

export function randomSecret(): string {
  return randomBytes(16).toString('hex');
}

/** Keyboards differ in how they encode `é` or a full-width digit, and a paste brings spaces. */
export function hashOf(password: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(oneLine(password).normalize('NFKC'), salt, 32, SCRYPT_COST, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('hex')),
    );
  });
}

export function isSameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}

export async function newPasswordLock(password: string): Promise<PasswordLock> {
  const salt = randomSecret();
  return { salt, hash: await hashOf(password, salt), unlockKey: randomSecret() };
}

/** Proof of a right password, which a browser keeps in place of the password itself. */
export function issueUnlock(lock: PasswordLock, until = Date.now() + UNLOCK_LIFETIME_MS): string {
  return `${until}.${createHmac('sha256', lock.unlockKey).update(String(until)).digest('hex')}`;
}

export function isValidUnlock(lock: PasswordLock, unlock: string): boolean {
  const until = Number.parseInt(unlock, 10);
  return until > Date.now() && isSameSecret(unlock, issueUnlock(lock, until));
}
