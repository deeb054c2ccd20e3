import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Server } from '../core/server';
import { TASK_DEADLINE_SECONDS } from '../core/sizes';
import { loadUpload, type Job, type UploadState } from './upload';

/** No task lives this long, so work that has shown no progress since has been lost. */
export const STUCK_AFTER_MS = (TASK_DEADLINE_SECONDS + 5 * 60) * 1000;

export interface JobTask {
  recordingId: string;
  jobId: string;
}

export interface ChunkTask extends JobTask {
  index: number;
}

export interface RunningJob extends UploadState {
  job: Job;
}

/** Records a job's progress, which puts the sweep off. */
export function saveJob(transaction: Transaction, { uploadRef }: UploadState, job: Job): void {
  transaction.update(uploadRef, { job, dueAt: Timestamp.fromMillis(Date.now() + STUCK_AFTER_MS) });
}

/** Replaces any earlier job, whose tasks then find nothing to do. */
export function startJob(
  transaction: Transaction,
  state: UploadState,
  file: Pick<Job, 'parts' | 'turns' | 'partial'>,
): Job {
  const job: Job = {
    ...file,
    id: randomUUID(),
    verified: false,
    source: null,
    chunkKeys: {},
    finished: false,
    restarts: 0,
  };
  saveJob(transaction, state, job);
  return job;
}

/** Queues a task for each step that the job can take next. */
export async function enqueueJob({ tasks }: Server, recordingId: string, job: Job): Promise<void> {
  const task: JobTask = { recordingId, jobId: job.id };
  if (!job.source) return tasks.enqueue('prepareUpload', task);

  const missing = [...job.source.plan.chunks.keys()].filter((index) => !job.chunkKeys[index]);
  // With no chunk missing only the join is left, which any chunk's task will do.
  const indexes = missing.length > 0 ? missing : [0];
  await Promise.all(indexes.map((index) => tasks.enqueue('encodeChunk', { ...task, index })));
}

/** A task's job, or null if it has finished, been replaced or been deleted. */
export async function loadRunningJob(
  db: Firestore,
  { recordingId, jobId }: JobTask,
  transaction?: Transaction,
): Promise<RunningJob | null> {
  const state = await loadUpload(db, recordingId, transaction);
  const job = state?.upload.job;
  return state && job?.id === jobId && !job.finished ? { ...state, job } : null;
}

/** Every write of a task goes through here, so a task that is late or repeated changes nothing. */
export function whileRunning(
  db: Firestore,
  task: JobTask,
  write: (transaction: Transaction, running: RunningJob) => void,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const running = await loadRunningJob(db, task, transaction);
    if (running) write(transaction, running);
  });
}

/** False once the job has ended, or the sweep has given up restarting it. */
export async function isMasterComing(db: Firestore, recordingId: string): Promise<boolean> {
  const upload = (await loadUpload(db, recordingId))?.upload;
  return upload?.job?.finished === false && upload.dueAt !== undefined;
}

/** The objects that a job has made on its way to the master. */
export function workKeysOf({ source, chunkKeys }: Job): string[] {
  return source ? [source.key, ...Object.values(chunkKeys)] : [];
}
