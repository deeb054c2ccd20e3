import { FieldValue, GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import type { Doc, Ref } from '../core/collections';
import { sha256 } from '../core/digest';
import { endOfNewWindow, refusalUntil, windowOf, type RateLimit } from '../core/rate-limit';
import { tolerate } from '../core/tolerate';
import type { Visitor } from './visitor';

/** One person can pose as many visitors, so all who come through one gateway share this many. */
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
  limit: RateLimit,
  recordingId: string,
  { caller, address, gateway = address }: Visitor,
  valueOf: () => Promise<string> | string,
): Promise<string> {
  const allowanceOf = (who: string, uses: number): Allowance => ({
    ref: windowOf<Tally>(db, limit, `${recordingId} ${who}`),
    uses,
  });
  const allowances = [
    allowanceOf(`from ${caller?.uid ?? address}`, limit.uses),
    allowanceOf(`through ${gateway}`, limit.uses * ALLOWANCES_PER_GATEWAY),
  ];

  await Promise.all(allowances.map((allowance) => enterWindow(allowance, limit)));
  const value = await valueOf();
  // In turn, so that a visitor past their own allowance uses none of the shared one.
  for (const allowance of allowances) await count(allowance, value);
  return value;
}

async function enterWindow({ ref, uses }: Allowance, limit: RateLimit): Promise<void> {
  const snapshot = await ref.get();
  const tally = snapshot.data();
  if (tally && tally.expiresAt.toMillis() > Date.now()) return refuseIfOver(tally, uses);

  const fresh = { digests: [], expiresAt: endOfNewWindow(limit) };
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
  if (digests.length > uses) throw refusalUntil(expiresAt);
}
