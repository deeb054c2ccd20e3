import { indexAtTime } from '@showfinch/contracts';
import { useSyncExternalStore } from 'react';

export interface Playhead {
  getState(): { positionMs: number };
  subscribe(listener: () => void): () => void;
}

/** Which line or chapter is playing. It renders again when that changes, not on each tick. */
export function useCurrentIndex(playhead: Playhead, items: readonly { startMs: number }[]): number {
  return useSyncExternalStore(playhead.subscribe, () =>
    indexAtTime(items, playhead.getState().positionMs),
  );
}
