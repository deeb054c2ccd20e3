import type { Firestore } from 'firebase-admin/firestore';
import { recordings } from '../core/collections';
import { workKeysOf } from '../uploads/job';
import { partsPrefix } from '../uploads/parts';
import { uploadOf } from '../uploads/upload';
import { retiredFilesOf } from './retired-files';

/** Those of a recording's keys that none of its documents accounts for: all, if it is deleted. */
export async function findUnusedKeys(
  db: Firestore,
  recordingId: string,
  keys: readonly string[],
): Promise<string[]> {
  const [recording, upload] = await Promise.all([
    recordings(db)
      .doc(recordingId)
      .get()
      .then((found) => found.data()),
    uploadOf(db, recordingId)
      .get()
      .then((found) => found.data()),
  ]);
  if (!recording) return [...keys];
  // Read last, because a key moves from the other two documents to here.
  const retired = await retiredFilesOf(db, recordingId).get();

  const inUse = new Set([
    recording.sourceKey,
    recording.playbackKey,
    recording.thumbnailKey,
    recording.captionsKey,
    ...(upload?.job ? workKeysOf(upload.job) : []),
    ...retired.docs.flatMap((found) => found.data().keys),
  ]);
  const needsParts = recording.partial || !recording.masterReady;
  const isNeededPart = (key: string): boolean =>
    needsParts && key.startsWith(partsPrefix(recordingId));
  return keys.filter((key) => !inUse.has(key) && !isNeededPart(key));
}
