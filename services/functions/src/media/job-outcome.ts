import type { FailureReason } from '@showfinch/contracts';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { workKeysOf, type RunningJob } from '../uploads/job';
import { partKey } from '../uploads/parts';
import { showFailure } from '../uploads/status';
import { replacePlayback, switchVersion, type PlaybackChange } from './playback';
import { retire } from './retired-files';

/** Ends a job with its master. The whole of a take that was published in part is a new version. */
export function publishMaster(
  transaction: Transaction,
  running: RunningJob,
  master: PlaybackChange,
): void {
  const { recordingRef, recording, upload, job } = running;
  const publish = recording.partial && !job.partial ? switchVersion : replacePlayback;
  publish(transaction, running, { ...master, masterReady: true, partial: job.partial });
  if (!job.partial) {
    const parts = Object.keys(upload.partBytes).map((n) => partKey(recordingRef.id, Number(n)));
    const partialMaster = recording.sourceKey;
    retire(transaction, recordingRef, [...parts, partialMaster]);
  }
  finish(transaction, running);
}

/** Ends a job whose file cannot make a master. */
export function rejectFile(
  transaction: Transaction,
  running: RunningJob,
  reason: FailureReason,
): void {
  showFailure(transaction, running, running.job.partial ? 'uploadAbandoned' : reason);
  finish(transaction, running);
}

function finish(transaction: Transaction, { recordingRef, uploadRef, job }: RunningJob): void {
  retire(transaction, recordingRef, workKeysOf(job));
  transaction.update(uploadRef, {
    job: { ...job, finished: true, source: null, chunkKeys: {} },
    dueAt: FieldValue.delete(),
  });
}
