import type { User } from '@showfinch/contracts';
import type { Query } from 'firebase-admin/firestore';
import { renameActor } from '../activity/inbox';
import { findCaller } from '../core/caller';
import { invitations, memberships, recordings } from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { writeEach } from '../core/write-each';

/** Carries a user's new name to each document that repeats it. */
export async function followRename(
  { db }: Server,
  { id: uid, before, after }: DocumentChange<User>,
): Promise<void> {
  if (!before || !after || before.displayName === after.displayName) return;
  // Triggers come in any order, so the name is read afresh.
  const name = (await findCaller(db, uid))?.displayName;
  if (!name) return;

  const rename = (query: Query, field: string): Promise<void> =>
    writeEach(query, (transaction, { ref }) => transaction.update(ref, field, name));
  await Promise.all([
    rename(memberships(db).where('userId', '==', uid), 'displayName'),
    rename(invitations(db).where('inviterId', '==', uid), 'inviterName'),
    rename(recordings(db).where('ownerId', '==', uid), 'ownerName'),
    rename(db.collectionGroup('comments').where('authorId', '==', uid), 'authorName'),
    renameActor(db, uid, name),
  ]);
}
