import * as logger from 'firebase-functions/logger';
import { posix } from 'node:path';
import { recordings } from '../core/collections';
import type { Server } from '../core/server';
import { removeRetiredFiles, retire } from '../media/retired-files';
import { randomSecret } from './password-lock';

const SERVED_FIELDS = ['playbackKey', 'thumbnailKey', 'captionsKey'] as const;

/** Makes every URL handed out so far stop working: at once, or as soon as the store is back. */
export async function revokeUrls(server: Server, recordingId: string): Promise<void> {
  try {
    await moveServedFiles(server, { recordingId });
  } catch (error) {
    logger.warn(`Left the URLs of recording ${recordingId} to a task`, error);
    await server.tasks.enqueue('moveServedFiles', { recordingId });
  }
}

export async function moveServedFiles(
  server: Server,
  { recordingId }: { recordingId: string },
): Promise<void> {
  for (const field of SERVED_FIELDS) await moveFile(server, recordingId, field);
  await removeRetiredFiles(server, recordingId);
}

async function moveFile(
  { db, objects }: Server,
  recordingId: string,
  field: (typeof SERVED_FIELDS)[number],
): Promise<void> {
  const ref = recordings(db).doc(recordingId);
  const oldKey = (await ref.get()).data()?.[field];
  if (!oldKey) return;
  const newKey = `${posix.dirname(oldKey)}/${randomSecret()}${posix.extname(oldKey)}`;
  await objects.copy(oldKey, newKey);

  const isMoved = await db.runTransaction(async (transaction) => {
    // An edit or a deletion may have replaced the file while it was being copied.
    if ((await transaction.get(ref)).data()?.[field] !== oldKey) return false;
    transaction.update(ref, field, newKey);
    retire(transaction, ref, [oldKey]);
    return true;
  });
  if (!isMoved) await objects.remove([newKey]);
}
