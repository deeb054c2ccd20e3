import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { collectionAt, type Ref } from './collections';
import { sha256 } from './digest';
import { Refusal } from './refusal';

export interface RateLimit {
  name: string;
  uses: number;
  windowSeconds: number;
}

interface Window {
  used: number;
  expiresAt: number;
}

function windowOf(db: Firestore, limit: RateLimit, subject: string): Ref<Window> {
  return collectionAt<Window>(db, 'rateLimits').doc(sha256(`${limit.name}:${subject}`));
}

/** Spends uses from a subject's allowance, or refuses with the time until it is renewed. */
export async function spend(
  db: Firestore,
  limit: RateLimit,
  subject: string,
  uses = 1,
): Promise<void> {
  const ref = windowOf(db, limit, subject);
  await db.runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = (await transaction.get(ref)).data();
    const { used, expiresAt } =
      stored && stored.expiresAt.toMillis() > now
        ? stored
        : { used: 0, expiresAt: Timestamp.fromMillis(now + limit.windowSeconds * 1000) };
    if (used + uses > limit.uses) {
      const retryAfterSeconds = Math.ceil((expiresAt.toMillis() - now) / 1000);
      throw new Refusal('tooManyRequests', { retryAfterSeconds });
    }
    transaction.set(ref, { used: used + uses, expiresAt });
  });
}

/** Gives back a use that bought nothing. */
export function refund(db: Firestore, limit: RateLimit, subject: string): Promise<void> {
  return spend(db, limit, subject, -1);
}

export async function renew(db: Firestore, limit: RateLimit, subject: string): Promise<void> {
  await windowOf(db, limit, subject).delete();
}
