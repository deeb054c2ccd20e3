import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { enqueueJob, saveJob, startJob } from './job';
import { listParts } from './parts';
import { setStatus, showFailure } from './status';
import { loadUpload, type Job, type ListedPart, type UploadState } from './upload';

export const MAX_RESTARTS = 3;

/** Steps in for each phone that has gone silent, and for each job whose tasks were lost. */
export async function sweepUploads(server: Server, now = Date.now()): Promise<void> {
  const due = await server.db
    .collectionGroup('upload')
    .where('dueAt', '<=', Timestamp.fromMillis(now))
    .select()
    .get();
  for (const { ref } of due.docs) {
    if (ref.parent.parent) await sweepUpload(server, ref.parent.parent.id, now);
  }
}

async function sweepUpload(server: Server, recordingId: string, now: number): Promise<void> {
  const stored = await listParts(server.objects, recordingId);
  const beforeFirstGap = stored
    .filter(({ number }, index) => number === index + 1)
    .map((part) => ({ ...part, sha256: null }));

  const jobToRun = await server.db.runTransaction(async (transaction) => {
    const state = await loadUpload(server.db, recordingId, transaction);
    if (!state?.upload.dueAt || state.upload.dueAt.toMillis() > now) return null;
    const { job } = state.upload;
    return job && !job.finished
      ? restart(transaction, state, job)
      : publishWhatArrived(transaction, state, beforeFirstGap);
  });
  if (jobToRun) await enqueueJob(server, recordingId, jobToRun);
}

function restart(transaction: Transaction, state: UploadState, job: Job): Job | null {
  if (job.restarts >= MAX_RESTARTS) {
    showFailure(transaction, state, 'processingFailed');
    transaction.update(state.uploadRef, { dueAt: FieldValue.delete() });
    return null;
  }
  saveJob(transaction, state, { ...job, restarts: job.restarts + 1 });
  return job;
}

function publishWhatArrived(
  transaction: Transaction,
  state: UploadState,
  parts: ListedPart[],
): Job | null {
  // The phone came back after an earlier sweep, and went silent again.
  if (state.recording.masterReady) {
    setStatus(transaction, state, 'ready');
    transaction.update(state.uploadRef, { dueAt: FieldValue.delete() });
    return null;
  }
  setStatus(transaction, state, 'processing');
  return startJob(transaction, state, { parts, turns: [], partial: true });
}
