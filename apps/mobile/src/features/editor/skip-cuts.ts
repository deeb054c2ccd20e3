import type { Range } from '@showfinch/contracts';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { Playback } from '../../stores/playback-store';

/** A seek may land a frame or two early, which must not lead to another. */
const SEEK_SLACK_MS = 70;

/** Makes a playback play only the segments. Paused, it may still be moved into a cut. */
export function skipCuts(playback: Playback, segments: readonly Range[]): Unsubscribe {
  return playback.subscribe(({ positionMs, isPaused }, previous) => {
    if (isPaused) return;
    const next = segments.find(({ endMs }) => positionMs < endMs);
    if (next) {
      if (positionMs < next.startMs - SEEK_SLACK_MS) playback.seek(next.startMs);
    } else if (previous.isPaused) {
      playback.seek(segments[0]?.startMs ?? 0);
    } else {
      playback.pause();
    }
  });
}
