import type { RequestOf, ResponseOf } from '@showfinch/contracts';
import type { Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { enqueueJob, startJob } from './job';
import { findMissingParts, requireWithinFileLimit } from './parts';
import { setStatus } from './status';
import { whenPhoneIsSilent, type Job, type ListedPart, type UploadState } from './upload';
import { unlockUpload } from './upload-id';

interface Outcome {
  missingParts: number[];
  jobToRun: Job | null;
}

export async function completeUpload(
  server: Server,
  _caller: Caller | null,
  { uploadId, parts, turns = [] }: RequestOf<'completeUpload'>,
): Promise<ResponseOf<'completeUpload'>> {
  const { db, objects } = server;
  requireWithinFileLimit(parts.map(({ bytes }) => bytes));
  const recordingId = (await unlockUpload(db, uploadId)).recordingRef.id;
  const missingParts = await findMissingParts(objects, recordingId, parts);

  const outcome = await db.runTransaction<Outcome>(async (transaction) => {
    const state = await unlockUpload(db, uploadId, transaction);
    const { job } = state.upload;
    if (job && !job.partial) {
      if (!isSameFile(job.parts, parts)) throw new Refusal('uploadFinished');
      return { missingParts: [], jobToRun: resume(transaction, state, job) };
    }
    if (missingParts.length > 0) {
      showProgress(transaction, state, 'uploading');
      transaction.update(state.uploadRef, { dueAt: whenPhoneIsSilent() });
      return { missingParts, jobToRun: null };
    }
    showProgress(transaction, state, 'processing');
    return {
      missingParts,
      jobToRun: startJob(transaction, state, { parts, turns, partial: false }),
    };
  });

  if (outcome.jobToRun) await enqueueJob(server, recordingId, outcome.jobToRun);
  return { missingParts: outcome.missingParts };
}

function isSameFile(first: readonly ListedPart[], second: readonly ListedPart[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ sha256 }, index) => sha256 === second[index]?.sha256)
  );
}

/** A repeated call runs the job again if it failed, or if the first may not have queued it. */
function resume(transaction: Transaction, state: UploadState, job: Job): Job | null {
  if (job.finished || (job.verified && state.recording.status !== 'failed')) return null;
  showProgress(transaction, state, 'processing');
  return job;
}

/** A partial recording goes on playing while its late phone delivers the rest. */
function showProgress(
  transaction: Transaction,
  state: UploadState,
  status: 'uploading' | 'processing',
): void {
  setStatus(transaction, state, state.recording.playbackKey ? 'ready' : status);
}
