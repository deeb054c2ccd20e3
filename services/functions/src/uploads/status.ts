import type { FailureReason, RecordingStatus } from '@showfinch/contracts';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { UploadState } from './upload';

export function setStatus(
  transaction: Transaction,
  { recordingRef, recording }: UploadState,
  status: RecordingStatus,
  failureReason: FailureReason | null = null,
): void {
  if (recording.status === status && recording.failureReason === failureReason) return;
  transaction.update(recordingRef, { status, failureReason, updatedAt: Timestamp.now() });
}

/** Ends the owner's wait for a master. A recording that already plays goes on playing. */
export function showFailure(
  transaction: Transaction,
  state: UploadState,
  reason: FailureReason,
): void {
  const { playbackKey, masterReady } = state.recording;
  if (!playbackKey) setStatus(transaction, state, 'failed', reason);
  else if (!masterReady) transaction.update(state.recordingRef, { insightsState: 'failed' });
}
