import type { RequestOf } from '@showfinch/contracts';
import type { Caller } from '../core/caller';
import type { Server } from '../core/server';
import { setStatus } from './status';
import { whenPhoneIsSilent } from './upload';
import { unlockUpload } from './upload-id';

export async function reportUpload(
  { db }: Server,
  _caller: Caller | null,
  { uploadId, status }: RequestOf<'reportUpload'>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const state = await unlockUpload(db, uploadId, transaction);
    const { job } = state.upload;
    // A report may arrive late. Once the server has taken the file over, it knows better.
    if ((job && !job.partial) || state.recording.playbackKey) return;
    setStatus(transaction, state, status, status === 'failed' ? 'uploadFailed' : null);
    transaction.update(state.uploadRef, { dueAt: whenPhoneIsSilent() });
  });
}
