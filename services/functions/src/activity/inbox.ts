import type { InboxItem } from '@showfinch/contracts';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { inboxOf, type Ref } from '../core/collections';
import { sha256 } from '../core/digest';
import { deleteEach, writeEach } from '../core/write-each';

export function itemsOfActor(db: Firestore, uid: string): Query {
  return db.collectionGroup('inbox').where('actorId', '==', uid);
}

export function itemsOfRecording(db: Firestore, recordingId: string): Query {
  return db.collectionGroup('inbox').where('recordingId', '==', recordingId);
}

export function itemsOfComment(db: Firestore, recordingId: string, commentId: string): Query {
  return itemsOfRecording(db, recordingId).where('commentId', '==', commentId);
}

/** An item is named after its topic, so a trigger that runs twice finds the one that it made. */
export function itemAbout(db: Firestore, uid: string, topic: string): Ref<InboxItem> {
  return inboxOf(db, uid).doc(sha256(topic));
}

/** Takes back what a former member was told of the team's recordings. */
export function withdrawTeamItems(db: Firestore, orgId: string, uid: string): Promise<void> {
  return deleteEach(inboxOf(db, uid).where('orgId', '==', orgId));
}

export function renameActor(db: Firestore, uid: string, actorName: string): Promise<void> {
  return writeEach(itemsOfActor(db, uid), (transaction, { ref }) =>
    transaction.update(ref, { actorName }),
  );
}
