import type { Recording } from '@showfinch/contracts';
import { Timestamp, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { collectionAt, type Collection, type Doc, type Ref } from '../core/collections';
import type { Server } from '../core/server';

/**
 * `recordings/{recordingId}/retiredFiles/{id}`: objects to delete. The transaction that stops using
 * them writes it, so that neither a crash nor an outage of the store can leave them served.
 */
interface RetiredFiles {
  keys: string[];
  dueAt: number;
}

export const retiredFilesOf = (db: Firestore, recordingId: string): Collection<RetiredFiles> =>
  collectionAt(db, `recordings/${recordingId}/retiredFiles`);

export function retire(
  transaction: Transaction,
  recordingRef: Ref<Recording>,
  keys: readonly (string | null)[],
  afterMs = 0,
): void {
  const stored = keys.filter((key) => key !== null);
  if (stored.length === 0) return;
  transaction.create(retiredFilesOf(recordingRef.firestore, recordingRef.id).doc(), {
    keys: stored,
    dueAt: Timestamp.fromMillis(Date.now() + afterMs),
  });
}

/** Deletes a recording's retired files: all of them, or those that are due by a time. */
export async function removeRetiredFiles(
  server: Server,
  recordingId: string,
  dueBy = Infinity,
): Promise<void> {
  await removeDue(server, retiredFilesOf(server.db, recordingId), dueBy);
}

export async function sweepRetiredFiles(server: Server, now = Date.now()): Promise<void> {
  const due = server.db
    .collectionGroup('retiredFiles')
    .where('dueAt', '<=', Timestamp.fromMillis(now));
  await removeDue(server, due, now);
}

async function removeDue({ objects }: Server, query: Query, dueBy: number): Promise<void> {
  for (const found of (await query.get()).docs) {
    const { keys, dueAt } = found.data() as Doc<RetiredFiles>;
    if (dueAt.toMillis() > dueBy) continue;
    await objects.remove(keys);
    await found.ref.delete();
  }
}
