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

/** The document that holds what a subject has used of a limit. */
export function windowOf<Usage = Window>(
  db: Firestore,
  limit: RateLimit,
  subject: string,
): Ref<Usage> {
  return collectionAt<Usage>(db, 'rateLimits').doc(sha256(`${limit.name}:${subject}`));
}

export function endOfNewWindow({ windowSeconds }: RateLimit): Timestamp {
  return Timestamp.fromMillis(Date.now() + windowSeconds * 1000);
}

export function refusalUntil(expiresAt: Timestamp): Refusal {
  const retryAfterSeconds = Math.ceil((expiresAt.toMillis() - Date.now()) / 1000);
  return new Refusal('tooManyRequests', { retryAfterSeconds });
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
  const { used, expiresAt } =
    stored && stored.expiresAt.toMillis() > Date.now()
      ? stored
      : { used: 0, expiresAt: endOfNewWindow(limit) };
  if (used + uses > limit.uses) throw refusalUntil(expiresAt);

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
