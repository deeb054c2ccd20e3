import { DELETED_COMMENT } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { deleteEach, writeEach } from '../core/write-each';
import { itemsOfActor } from './inbox';

/**
 * Removes a user's traces from other people's recordings and inboxes. Their comments and reactions
 * go as if they had deleted each one, so the triggers see to counts and placeholders.
 */
export async function eraseActivityOf(db: Firestore, uid: string): Promise<void> {
  await writeEach(
    db.collectionGroup('comments').where('authorId', '==', uid),
    (transaction, { ref }) => transaction.update(ref, DELETED_COMMENT),
  );
  await deleteEach(db.collectionGroup('reactions').where('userId', '==', uid));
  await deleteEach(db.collectionGroup('views').where('viewerId', '==', uid));
  await deleteEach(itemsOfActor(db, uid));
}
