import type { LibraryContext, Stats } from '@showfinch/contracts';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { recordings } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { roleOf } from '../sharing/access';
import { isMember, orgOfJoinedSpace } from '../teams/membership';
import { chartDays } from './days';
import { dailyViewsOf } from './views';

/** Firestore adds up index entries, so no recording is read and no stored total can drift. */
export async function getStats(
  { db }: Server,
  { uid }: Caller,
  { spaceId }: LibraryContext,
): Promise<Stats> {
  if (spaceId && !(await orgOfJoinedSpace(db, spaceId, uid))) throw new Refusal('notMember');
  const inContext = (query: Query): Query =>
    spaceId ? query.where('spaceId', '==', spaceId) : query.where('ownerId', '==', uid);

  const totals = inContext(recordings(db)).aggregate({
    viewCount: AggregateField.sum('viewCount'),
    commentCount: AggregateField.sum('commentCount'),
    reactionCount: AggregateField.sum('reactionCount'),
  });
  const days = chartDays(Date.now()).map(async (day) => {
    const sum = await inContext(db.collectionGroup('dailyViews'))
      .where('day', '==', day)
      .aggregate({ views: AggregateField.sum('views') })
      .get();
    return { day, views: sum.data().views };
  });
  const [summed, viewsByDay] = await Promise.all([totals.get(), Promise.all(days)]);
  return { totals: summed.data(), viewsByDay };
}

export async function getRecordingStats(
  { db }: Server,
  { uid }: Caller,
  { recordingId }: { recordingId: string },
): Promise<Stats> {
  const recording = (await recordings(db).doc(recordingId).get()).data();
  if (!recording) throw new Refusal('notFound');
  const role = roleOf(recording, uid, await isMember(db, recording.orgId, uid));
  if (role === 'guest') throw new Refusal('notMember');

  const { docs } = await dailyViewsOf(db, recordingId).get();
  const viewsOn = new Map(docs.map((found) => [found.id, found.data().views]));
  const { viewCount, commentCount, reactionCount } = recording;
  return {
    totals: { viewCount, commentCount, reactionCount },
    viewsByDay: chartDays(Date.now()).map((day) => ({ day, views: viewsOn.get(day) ?? 0 })),
  };
}
