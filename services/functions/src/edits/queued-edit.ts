import type { Edit, Recording } from '@showfinch/contracts';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { editsOf, recordings, type Doc, type Ref } from '../core/collections';

export interface EditTask {
  recordingId: string;
}

export interface QueuedEdit {
  recordingRef: Ref<Recording>;
  recording: Doc<Recording>;
  editRef: Ref<Edit>;
  edit: Doc<Edit>;
}

/** The edit that a recording is waiting for. It has one at most. */
export async function findQueuedEdit(
  db: Firestore,
  recordingId: string,
): Promise<QueuedEdit | null> {
  const [queued] = (await editsOf(db, recordingId).where('state', '==', 'queued').get()).docs;
  const recordingRef = recordings(db).doc(recordingId);
  const recording = (await recordingRef.get()).data();
  if (!queued || !recording) return null;
  return { recordingRef, recording, editRef: queued.ref, edit: queued.data() };
}

/** Every write of an edit's result goes through here, so a repeated task changes nothing. */
export function whileQueued(
  { recordingRef, editRef }: QueuedEdit,
  write: (transaction: Transaction, queued: QueuedEdit) => void,
): Promise<void> {
  return recordingRef.firestore.runTransaction(async (transaction) => {
    const recording = (await transaction.get(recordingRef)).data();
    const edit = (await transaction.get(editRef)).data();
    if (!recording || edit?.state !== 'queued') return;
    write(transaction, { recordingRef, recording, editRef, edit });
  });
}

/** The version before the edit plays on, and `editState` tells the owner. */
export function failEdit(transaction: Transaction, { recordingRef, editRef }: QueuedEdit): void {
  transaction.update(editRef, { state: 'failed' });
  transaction.update(recordingRef, { editState: 'failed', updatedAt: Timestamp.now() });
}
