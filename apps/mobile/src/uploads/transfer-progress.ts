import type { TransferProgress } from '../ports/background-transfer';
import type { QueuedTake } from './take';

/** The sum of all that is on its way, or null when nothing needs the app to keep running. */
export function transferProgressOf(takes: QueuedTake[]): TransferProgress | null {
  const moving = takes.filter(({ status }) => status === 'recording' || status === 'uploading');
  if (moving.length === 0) return null;
  return {
    uploadCount: moving.length,
    sentBytes: moving.reduce((sum, take) => sum + take.sentBytes, 0),
    totalBytes: moving.reduce((sum, take) => sum + take.totalBytes, 0),
  };
}
