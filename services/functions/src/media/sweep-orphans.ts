import type { Server } from '../core/server';
import { inParallel } from './in-parallel';
import { findUnusedKeys } from './unused-keys';

/** A younger object may belong to work that has yet to name it in a document. */
const ORPHAN_AGE_MS = 6 * 60 * 60 * 1000;
const RECORDINGS_AT_ONCE = 20;

/** Deletes objects that nothing names: those of a task that crashed, or a part that came late. */
export async function sweepOrphans({ db, objects }: Server, now = Date.now()): Promise<void> {
  const oldKeys = new Map<string, string[]>();
  for (const { key, modifiedAt } of await objects.list('recordings/')) {
    const recordingId = key.split('/')[1];
    if (!recordingId || now - modifiedAt.getTime() < ORPHAN_AGE_MS) continue;
    const keys = oldKeys.get(recordingId) ?? [];
    keys.push(key);
    oldKeys.set(recordingId, keys);
  }
  const orphans = await inParallel([...oldKeys], RECORDINGS_AT_ONCE, ([recordingId, keys]) =>
    findUnusedKeys(db, recordingId, keys),
  );
  await objects.remove(orphans.flat());
}
