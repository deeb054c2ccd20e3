import type { Recording } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { memberships, recordings, type Doc } from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { itemsOfRecording } from './inbox';
import { tell, type News } from './tell';
import { moveDailyViews } from './views';

export async function followRecording(
  { db }: Server,
  { id, before, after }: DocumentChange<Recording>,
): Promise<void> {
  const moved = before && before.spaceId !== after?.spaceId;
  const retitled = before && before.title !== after?.title;
  if (moved) await moveDailyViews(db, id);
  if (moved || retitled) await reviseItems(db, id);

  const playsInASpace = after?.status === 'ready' && after.spaceId !== null;
  if (playsInASpace && (moved || before?.status !== 'ready')) await announce(db, id, after);
}

/** Brings the items about a recording up to date, and takes back those of readers who lost it. */
async function reviseItems(db: Firestore, recordingId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const recording = (await transaction.get(recordings(db).doc(recordingId))).data();
    const items = await transaction.get(itemsOfRecording(db, recordingId));
    const sharedWith = recording?.spaceId ? recording.orgId : null;
    for (const item of items.docs) {
      const seenThrough: string | null = item.get('orgId');
      if (recording && (seenThrough === null || seenThrough === sharedWith)) {
        transaction.update(item.ref, { recordingTitle: recording.title });
      } else {
        transaction.delete(item.ref);
      }
    }
  });
}

async function announce(
  db: Firestore,
  recordingId: string,
  { orgId, ownerId }: Doc<Recording>,
): Promise<void> {
  const subject = recordings(db).doc(recordingId);
  const news: News = {
    kind: 'video',
    subject,
    topic: subject.path,
    recordingId,
    commentId: null,
    actorId: ownerId,
    timestampMs: 0,
    excerpt: '',
  };
  const members = await memberships(db).where('orgId', '==', orgId).get();
  await Promise.all(members.docs.map((member) => tell(db, member.data().userId, news)));
}
