import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutputProps } from '../../ports/video';
import type { Playback } from '../../stores/playback-store';

interface Props<Extra> {
  playback: Playback;
  /** The video view or the Cast receiver. */
  on: ComponentType<OutputProps & Extra>;
  extra: NoInfer<Extra>;
}

/** Ties a playback to the place where it plays. It starts at the playhead when it is mounted. */
export function Output<Extra>({ playback, on: Target, extra }: Props<Extra>): ReactNode {
  const { url, isPaused, rate } = useStore(
    playback,
    useShallow(({ url, hasFailed, isPaused, rate }) => ({
      url: hasFailed ? null : url,
      isPaused,
      rate,
    })),
  );
  const source = useMemo(
    () => (url ? { url, startMs: playback.getState().positionMs } : null),
    [playback, url],
  );
  if (!source) return null;
  return (
    <Target
      {...extra}
      ref={playback.output}
      source={source}
      isPaused={isPaused}
      rate={rate}
      events={playback.events}
    />
  );
}
