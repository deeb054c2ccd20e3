import type { InboxItem } from '@showfinch/contracts';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { inboxOf, type Ref } from '../core/collections';
import { sha256 } from '../core/digest';
import { deleteEach, writeEach } from '../core/write-each';

export const allInboxes = (db: Firestore): Query => db.collectionGroup('inbox');

/** An item is named after its topic, so a trigger that runs twice finds the one that it made. */
export function itemAbout(db: Firestore, uid: string, topic: string): Ref<InboxItem> {
  return inboxOf(db, uid).doc(sha256(topic));
}

/** Takes back what a former member was told of the team's recordings. */
export function withdrawTeamItems(db: Firestore, orgId: string, uid: string): Promise<void> {
  return deleteEach(inboxOf(db, uid).where('orgId', '==', orgId));
}

export function renameActor(db: Firestore, uid: string, actorName: string): Promise<void> {
  return writeEach(allInboxes(db).where('actorId', '==', uid), (transaction, { ref }) =>
    transaction.update(ref, { actorName }),
  );
}
