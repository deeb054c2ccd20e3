import { CHART_DAYS, type DayViews, type Recording, type RequestOf } from '@showfinch/contracts';
import { FieldValue, GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import type { Client } from '../core/client';
import { collectionAt, recordings, type Collection } from '../core/collections';
import { sha256 } from '../core/digest';
import type { RateLimit } from '../core/rate-limit';
import type { Server } from '../core/server';
import { tolerate } from '../core/tolerate';
import { admit } from '../sharing/access';
import type { Visitor } from '../sharing/visitor';
import { withinVisitorLimit } from '../sharing/visitor-limit';
import { dayOf, daysFromNow } from './days';

/** The signed-out make up their own ids. This is room for a large office, but not for a script. */
export const ANONYMOUS_VIEWERS: RateLimit = { name: 'viewers', uses: 200, windowSeconds: 60 * 60 };

type Viewer = { uid: string } | { anonymousId: string };

/** One viewer on one day. It is kept only so that they are not counted again that day. */
interface View {
  viewerId: string | null;
  viewedAt: number;
  expiresAt: number;
}

/** It repeats where its recording is, so that one sum gives a context's views on a day. */
interface DailyViews extends DayViews, Pick<Recording, 'ownerId' | 'orgId' | 'spaceId'> {
  expiresAt: number;
}

const viewsOf = (db: Firestore, recordingId: string): Collection<View> =>
  collectionAt(db, `recordings/${recordingId}/views`);

export const dailyViewsOf = (db: Firestore, recordingId: string): Collection<DailyViews> =>
  collectionAt(db, `recordings/${recordingId}/dailyViews`);

export async function countView(
  { db }: Server,
  caller: Caller | null,
  { shareSlug, password, viewerId }: RequestOf<'countView'>,
  { address }: Client,
): Promise<void> {
  const visitor = { caller, address, password };
  const { recordingId } = await admit(db, shareSlug, visitor);
  await countVisitor(db, recordingId, visitor, viewerId);
}

/** Counts someone who was let in and started playback. */
export async function countVisitor(
  db: Firestore,
  recordingId: string,
  visitor: Visitor,
  viewerId?: string,
): Promise<void> {
  if (visitor.caller) return recordView(db, recordingId, { uid: visitor.caller.uid });
  const idOf = (): string => viewerId || visitor.address;
  const anonymousId = await withinVisitorLimit(db, ANONYMOUS_VIEWERS, recordingId, visitor, idOf);
  await recordView(db, recordingId, { anonymousId });
}

/** A viewer counts once a day, and the owner never. */
export async function recordView(
  db: Firestore,
  recordingId: string,
  viewer: Viewer,
  viewedAt = Timestamp.now(),
): Promise<void> {
  const recordingRef = recordings(db).doc(recordingId);
  const recording = (await recordingRef.get()).data();
  const viewerId = 'uid' in viewer ? viewer.uid : null;
  if (!recording || recording.ownerId === viewerId) return;

  const { ownerId, orgId, spaceId } = recording;
  const day = dayOf(viewedAt.toMillis());
  const viewRef = viewsOf(db, recordingId).doc(sha256(JSON.stringify([day, viewer])));
  const oneMore = FieldValue.increment(1);

  // A batch holds no lock, so a crowd does not queue. A second view that day fails it as a whole.
  const batch = db
    .batch()
    .create(viewRef, { viewerId, viewedAt, expiresAt: daysFromNow(1) })
    .update(recordingRef, { viewCount: oneMore })
    .set(
      dailyViewsOf(db, recordingId).doc(day),
      { ownerId, orgId, spaceId, day, views: oneMore, expiresAt: daysFromNow(CHART_DAYS) },
      { merge: true },
    );
  await tolerate([GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND], batch.commit());

  const movedMeanwhile = (await recordingRef.get()).data()?.spaceId !== spaceId;
  if (movedMeanwhile) await moveDailyViews(db, recordingId);
}

/** Files a recording's views by day under the space that it is in now. */
export async function moveDailyViews(db: Firestore, recordingId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const recording = (await transaction.get(recordings(db).doc(recordingId))).data();
    if (!recording) return;
    const { orgId, spaceId } = recording;
    const days = await transaction.get(dailyViewsOf(db, recordingId));
    days.forEach(({ ref }) => transaction.update(ref, { orgId, spaceId }));
  });
}
