import type { Recording } from '@showfinch/contracts';
import type { Facts } from '../../components/player/facts';
import type { QueuedTake } from '../../uploads/take';

/** What the server and this phone's queue know of a recording, taken together. */
export interface OwnRecording extends Facts, Pick<QueuedTake, 'id' | 'shareSlug' | 'shareUrl'> {
  recording?: Recording;
  take?: QueuedTake;
}

export function ownRecordingOf(
  recording: Recording | undefined,
  take: QueuedTake | undefined,
  ownerName: string,
): OwnRecording | undefined {
  const known = recording ?? (take && { ...take, ownerName, viewCount: 0, failureReason: null });
  if (!known) return undefined;
  const own = { ...known, recording, take };
  // The queue is ahead of the server until it has delivered the take.
  if (!take || take.status === 'processing') return own;
  return { ...own, status: take.status, failureReason: known.failureReason ?? 'uploadFailed' };
}
