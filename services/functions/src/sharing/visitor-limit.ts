import { FieldValue, GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { collectionAt, type Doc, type Ref } from '../core/collections';
import { sha256 } from '../core/digest';
import type { RateLimit } from '../core/rate-limit';
import { Refusal } from '../core/refusal';
import { tolerate } from '../core/tolerate';
import type { Visitor } from './visitor';

/** All who come through one gateway share this many allowances, in case they are one person. */
export const ALLOWANCES_PER_GATEWAY = 10;
const DIGEST_LENGTH = 16;

/** `rateLimits/{id}`: the different values that have been brought in one window of time. */
interface Tally {
  digests: string[];
  expiresAt: number;
}

interface Allowance {
  ref: Ref<Tally>;
  uses: number;
}

/**
 * Limits how many different values, such as passwords, a visitor may bring to a recording. A repeat
 * is free, so a whole office can enter the one right password at once. Past the limit every value
 * is refused, and `valueOf`, which may be slow, is not called.
 */
export async function withinVisitorLimit(
  db: Firestore,
  { name, uses, windowSeconds }: RateLimit,
  recordingId: string,
  { caller, address, gateway = address }: Visitor,
  valueOf: () => Promise<string> | string,
): Promise<string> {
  const tallyOf = (...who: string[]): Ref<Tally> =>
    collectionAt<Tally>(db, 'rateLimits').doc(sha256(JSON.stringify([name, recordingId, who])));
  const allowances = [
    { ref: tallyOf('visitor', caller?.uid ?? address), uses },
    { ref: tallyOf('gateway', gateway), uses: uses * ALLOWANCES_PER_GATEWAY },
  ];

  await Promise.all(allowances.map((allowance) => enterWindow(allowance, windowSeconds)));
  const value = await valueOf();
  // In turn, so that a visitor past their own allowance uses none of the shared one.
  for (const allowance of allowances) await count(allowance, value);
  return value;
}

async function enterWindow({ ref, uses }: Allowance, windowSeconds: number): Promise<void> {
  const snapshot = await ref.get();
  const tally = snapshot.data();
  if (tally && tally.expiresAt.toMillis() > Date.now()) return refuseIfOver(tally, uses);

  const fresh = { digests: [], expiresAt: Timestamp.fromMillis(Date.now() + windowSeconds * 1000) };
  await tolerate(
    // Another visitor opened the window first.
    [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION],
    tally ? ref.update(fresh, { lastUpdateTime: snapshot.updateTime }) : ref.create(fresh),
  );
}

/** It writes before it reads, so a burst can't outrun the limit, and no writer has to try again. */
async function count({ ref, uses }: Allowance, value: string): Promise<void> {
  await ref.update({ digests: FieldValue.arrayUnion(sha256(value).slice(0, DIGEST_LENGTH)) });
  const tally = (await ref.get()).data();
  if (tally) refuseIfOver(tally, uses);
}

function refuseIfOver({ digests, expiresAt }: Doc<Tally>, uses: number): void {
  if (digests.length <= uses) return;
  const retryAfterSeconds = Math.ceil((expiresAt.toMillis() - Date.now()) / 1000);
  throw new Refusal('tooManyRequests', { retryAfterSeconds });
}
