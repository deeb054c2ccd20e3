import type { RequestOf } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { folders, recordings } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { writeEach } from '../core/write-each';

/** Runs on the server because the folder may hold teammates' recordings. */
export async function deleteFolder(
  { db }: Server,
  caller: Caller,
  { folderId }: RequestOf<'deleteFolder'>,
): Promise<void> {
  const ref = folders(db).doc(folderId);
  const folder = (await ref.get()).data();
  if (!folder) throw new Refusal('notFound');
  if (folder.ownerId !== caller.uid) throw new Refusal('notOwner');

  // Emptied first, so that an interrupted deletion can be repeated, and again for a late arrival.
  await empty(db, folderId);
  await ref.delete();
  await empty(db, folderId);
}

function empty(db: Firestore, folderId: string): Promise<void> {
  return writeEach(recordings(db).where('folderId', '==', folderId), (transaction, { ref }) =>
    transaction.update(ref, { folderId: null }),
  );
}
