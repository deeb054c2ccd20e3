import type { Recording, VersionRequest } from '@showfinch/contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import type { Doc } from '../core/collections';
import { Refusal } from '../core/refusal';
import { loadOwnedRecording } from '../sharing/owned-recording';

/** The caller's own video, if it plays and is still the version that they have on screen. */
export async function loadEditable(
  db: Firestore,
  caller: Caller,
  { recordingId, baseVersion }: VersionRequest,
  transaction?: Transaction,
): Promise<Doc<Recording> & { playbackKey: string }> {
  const recording = await loadOwnedRecording(db, recordingId, caller.uid, transaction);
  const { kind, playbackKey, version } = recording;
  if (!playbackKey || kind === 'importPhoto') throw new Refusal('notEditable');
  if (version !== baseVersion) throw new Refusal('staleVersion');
  return { ...recording, playbackKey };
}
