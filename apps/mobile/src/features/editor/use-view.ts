import type { Range } from '@showfinch/contracts';
import { useEffect, useState } from 'react';
import type { Playback } from '../../stores/playback-store';
import { lengthOf } from './ranges';
import { shows, viewAround } from './viewport';

export interface TimelineView extends Range {
  zoom(factor: number): void;
  /** Moves on by a share of what is shown, or back by a negative one. */
  scroll(share: number): void;
}

function centreOf(range: Range): number {
  return range.startMs + lengthOf(range) / 2;
}

/** The stretch that the timeline shows. It zooms in on the playhead, and goes after it. */
export function useView(playback: Playback, durationMs: number): TimelineView {
  const [view, setView] = useState<Range>({ startMs: 0, endMs: durationMs });

  useEffect(
    () =>
      playback.subscribe(({ positionMs }, previous) => {
        if (positionMs === previous.positionMs || shows(view, positionMs)) return;
        setView(viewAround(positionMs, lengthOf(view), durationMs));
      }),
    [playback, view, durationMs],
  );

  return {
    ...view,
    zoom: (factor) =>
      setView((shown) => {
        const { positionMs } = playback.getState();
        const anchorMs = shows(shown, positionMs) ? positionMs : centreOf(shown);
        const centreMs = anchorMs + (centreOf(shown) - anchorMs) / factor;
        return viewAround(centreMs, lengthOf(shown) / factor, durationMs);
      }),
    scroll: (share) =>
      setView((shown) =>
        viewAround(centreOf(shown) + share * lengthOf(shown), lengthOf(shown), durationMs),
      ),
  };
}
