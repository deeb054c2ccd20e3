import type { Recording } from '@showfinch/contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { recordings, type Doc } from '../core/collections';
import { Refusal } from '../core/refusal';

/** A recording, for its owner alone. In a transaction, it stays as read until that ends. */
export async function loadOwnedRecording(
  db: Firestore,
  recordingId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Doc<Recording>> {
  const ref = recordings(db).doc(recordingId);
  const recording = (await (transaction ? transaction.get(ref) : ref.get())).data();
  if (!recording) throw new Refusal('notFound');
  if (recording.ownerId !== uid) throw new Refusal('notOwner');
  return recording;
}
