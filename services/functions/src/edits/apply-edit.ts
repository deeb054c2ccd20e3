import { composeEdit } from '@showfinch/contracts';
import type { Transaction } from 'firebase-admin/firestore';
import type { TaskAttempt } from '../core/define';
import type { Server } from '../core/server';
import { storeCut, switchVersion, type PlaybackChange } from '../media/playback';
import { removeRetiredFiles } from '../media/retired-files';
import { withWorkspace } from '../media/workspace';
import { removeUnder } from '../storage/object-store';
import { isMasterComing } from '../uploads/job';
import { filmstripsPrefix } from './get-filmstrip';
import {
  failEdit,
  findQueuedEdit,
  whileQueued,
  type EditTask,
  type QueuedEdit,
} from './queued-edit';

/** Cuts a recording's queued edit from its master, and makes the result the version that plays. */
export async function applyEdit(
  server: Server,
  { recordingId }: EditTask,
  attempt: TaskAttempt,
): Promise<void> {
  const queued = await findQueuedEdit(server.db, recordingId);
  if (queued) {
    const masterKey = queued.recording.sourceKey;
    if (!masterKey) return awaitMaster(server, queued);
    try {
      await cutAndSwitch(server, queued, masterKey);
    } catch (error) {
      if (attempt.isLast) await whileQueued(queued, failEdit);
      throw error;
    }
  }
  // This stands outside the branch so that a retry finishes what a run cut short had left.
  await removeRetiredFiles(server, recordingId);
  await removeUnder(server.objects, filmstripsPrefix(recordingId));
}

/** The master's last task queues the edit again, if there is to be one. */
async function awaitMaster({ db }: Server, queued: QueuedEdit): Promise<void> {
  if (await isMasterComing(db, queued.recordingRef.id)) return;
  await whileQueued(queued, (transaction, now) => {
    if (!now.recording.masterReady) failEdit(transaction, now);
  });
}

function cutAndSwitch(server: Server, queued: QueuedEdit, masterKey: string): Promise<void> {
  const { recording, edit } = queued;
  const keptRanges = edit.segments && composeEdit(recording.keptRanges, edit.segments);
  const whole = { startMs: 0, endMs: recording.masterDurationMs };

  return withWorkspace(server, edit.recordingId, async (workspace) => {
    const master = await workspace.urlOf(masterKey);
    const playback = await storeCut(workspace, master, keptRanges ?? [whole]);
    await whileQueued(queued, (transaction, now) =>
      publish(transaction, now, { ...playback, keptRanges }),
    );
  });
}

function publish(transaction: Transaction, queued: QueuedEdit, change: PlaybackChange): void {
  // A late phone has delivered the rest of a partial recording since the edit was saved.
  if (queued.recording.version !== queued.edit.baseVersion) return failEdit(transaction, queued);
  switchVersion(transaction, queued, { ...change, editState: 'done' });
  transaction.update(queued.editRef, { state: 'done' });
}
