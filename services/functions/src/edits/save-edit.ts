import {
  segmentsSchema,
  type Range,
  type RequestOf,
  type ResponseOf,
  type VersionRequest,
} from '@showfinch/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { editsOf, recordings } from '../core/collections';
import { validated } from '../core/define';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { loadEditable } from './editable';
import { failEdit, findQueuedEdit, whileQueued, type EditTask } from './queued-edit';

export function saveEdit(
  server: Server,
  caller: Caller,
  { segments, ...request }: RequestOf<'saveEdit'>,
): Promise<ResponseOf<'saveEdit'>> {
  return queueEdit(server, caller, request, segments);
}

export function restoreOriginal(
  server: Server,
  caller: Caller,
  request: RequestOf<'restoreOriginal'>,
): Promise<ResponseOf<'restoreOriginal'>> {
  return queueEdit(server, caller, request, null);
}

async function queueEdit(
  { db, tasks }: Server,
  caller: Caller,
  request: VersionRequest,
  segments: Range[] | null,
): Promise<{ editId: string }> {
  const { recordingId, baseVersion } = request;
  const editRef = editsOf(db, recordingId).doc();
  await db.runTransaction(async (transaction) => {
    const recording = await loadEditable(db, caller, request, transaction);
    if (recording.editState === 'queued') throw new Refusal('editInProgress');
    if (segments) validated(segmentsSchema(recording.durationMs), segments);

    const now = Timestamp.now();
    transaction.create(editRef, {
      recordingId,
      baseVersion,
      segments,
      state: 'queued',
      createdAt: now,
    });
    transaction.update(recordings(db).doc(recordingId), { editState: 'queued', updatedAt: now });
  });

  try {
    await tasks.enqueue('applyEdit', { recordingId } satisfies EditTask);
  } catch (error) {
    // Left queued, an edit that no task knows of would block the owner's next try.
    const queued = await findQueuedEdit(db, recordingId);
    if (queued) await whileQueued(queued, failEdit);
    throw error;
  }
  return { editId: editRef.id };
}
