import type { RequestOf } from '@showfinch/contracts';
import * as logger from 'firebase-functions/logger';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { recordings } from '../core/collections';
import type { Server } from '../core/server';
import { writeEach } from '../core/write-each';
import { updateSearchEntry } from '../search/search-index';
import { recordingPrefix, removeUnder } from '../storage/object-store';
import { loadOwnedRecording } from './owned-recording';
import { tombstones } from './tombstones';

const ERASED_AT_ONCE = 20;

export async function deleteRecording(
  server: Server,
  { uid }: Caller,
  { recordingId }: RequestOf<'deleteRecording'>,
): Promise<void> {
  const { db } = server;
  await db.runTransaction(async (transaction) => {
    await loadOwnedRecording(db, recordingId, uid, transaction);
    bury(db, transaction, recordingId);
  });
  await eraseRemains(server, recordingId).catch((error: unknown) =>
    logger.warn(`Left the remains of recording ${recordingId} to the sweep`, error),
  );
}

export function buryRecordingsOf(db: Firestore, uid: string): Promise<void> {
  const owned = recordings(db).where('ownerId', '==', uid);
  return writeEach(owned, (transaction, { id }) => bury(db, transaction, id));
}

/** Erases what is left of every deleted recording. */
export async function finishRecordingDeletions(server: Server): Promise<void> {
  const unfinished = tombstones(server.db).where('erased', '==', false);
  const { docs } = await unfinished.limit(ERASED_AT_ONCE).get();
  await Promise.all(docs.map(({ id }) => eraseRemains(server, id)));
  if (docs.length === ERASED_AT_ONCE) await finishRecordingDeletions(server);
}

/** From this write on the link is dead, and the rest can be erased by anyone at any time. */
function bury(db: Firestore, transaction: Transaction, recordingId: string): void {
  transaction.delete(recordings(db).doc(recordingId));
  transaction.set(tombstones(db).doc(recordingId), { erased: false });
}

async function eraseRemains({ db, objects }: Server, recordingId: string): Promise<void> {
  await db.recursiveDelete(recordings(db).doc(recordingId));
  await updateSearchEntry(db, recordingId);
  await removeUnder(objects, recordingPrefix(recordingId));
  await tombstones(db).doc(recordingId).set({ erased: true });
}
