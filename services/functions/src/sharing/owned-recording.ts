import type { Recording } from '@showfinch/contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { recordings, type Doc } from '../core/collections';
import { read } from '../core/read';
import { Refusal } from '../core/refusal';

/** A recording, for its owner alone. In a transaction, it stays as read until that ends. */
export async function loadOwnedRecording(
  db: Firestore,
  recordingId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Doc<Recording>> {
  const recording = await read(recordings(db).doc(recordingId), transaction);
  if (!recording) throw new Refusal('notFound');
  if (recording.ownerId !== uid) throw new Refusal('notOwner');
  return recording;
}
