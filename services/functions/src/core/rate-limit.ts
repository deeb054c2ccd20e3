import { GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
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

const OVERTAKEN = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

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
  const snapshot = await ref.get();
  const stored = snapshot.data();
  const now = Date.now();
  const { used, expiresAt } =
    stored && stored.expiresAt.toMillis() > now
      ? stored
      : { used: 0, expiresAt: Timestamp.fromMillis(now + limit.windowSeconds * 1000) };
  if (used + uses > limit.uses) {
    const retryAfterSeconds = Math.ceil((expiresAt.toMillis() - now) / 1000);
    throw new Refusal('tooManyRequests', { retryAfterSeconds });
  }

  // A conditional write, since transactions that meet on one document each back off for seconds.
  const spent = { used: Math.max(0, used + uses), expiresAt };
  try {
    await (stored ? ref.update(spent, { lastUpdateTime: snapshot.updateTime }) : ref.create(spent));
  } catch (error) {
    if (!OVERTAKEN.includes((error as { code: GrpcStatus }).code)) throw error;
    await spend(db, limit, subject, uses);
  }
}

/** Gives back uses that bought nothing. */
export function refund(db: Firestore, limit: RateLimit, subject: string, uses = 1): Promise<void> {
  return spend(db, limit, subject, -uses);
}

export async function renew(db: Firestore, limit: RateLimit, subject: string): Promise<void> {
  await windowOf(db, limit, subject).delete();
}
