import type { Recording, ResponseOf, SharedRecordings } from '@showfinch/contracts';
import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { recordings, type Doc } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { writeEach } from '../core/write-each';
import { isMember } from './membership';

/** Includes those in My Caps that were made in the organization, unless a space is named. */
function tiedTo(
  db: Firestore,
  { orgId, spaceId, userId }: SharedRecordings,
): Query<Doc<Recording>, Doc<Recording>> {
  let query = recordings(db).where('orgId', '==', orgId);
  if (spaceId) query = query.where('spaceId', '==', spaceId);
  if (userId) query = query.where('ownerId', '==', userId);
  return query;
}

export async function countSharedRecordings(
  { db }: Server,
  { uid }: Caller,
  scope: SharedRecordings,
): Promise<ResponseOf<'countSharedRecordings'>> {
  if (!(await isMember(db, scope.orgId, uid))) throw new Refusal('notMember');
  const [tied, inMyCaps] = await Promise.all([
    tiedTo(db, scope).count().get(),
    tiedTo(db, scope).where('spaceId', '==', null).count().get(),
  ]);
  return { count: tied.data().count - inMyCaps.data().count };
}

/**
 * Ends a membership or a space, and sends its recordings back to their owners' My Caps. They go
 * first, so that an interrupted call can be repeated, and again after, for any that just arrived.
 */
export async function endSharing(
  db: Firestore,
  scope: SharedRecordings,
  end: () => Promise<unknown>,
): Promise<void> {
  await sendBack(db, scope);
  await end();
  await sendBack(db, scope);
}

function sendBack(db: Firestore, scope: SharedRecordings): Promise<void> {
  return writeEach(tiedTo(db, scope), (transaction, found) => {
    const { spaceId, folderId } = found.data();
    transaction.update(found.ref, {
      orgId: scope.spaceId ? scope.orgId : null,
      spaceId: null,
      folderId: spaceId ? null : folderId,
      updatedAt: Timestamp.now(),
    });
  });
}
