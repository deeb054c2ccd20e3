import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { OutputProps } from '../../ports/video';
import type { Playback } from '../../stores/playback-store';

interface Props {
  playback: Playback;
  /** Gives the video view or the Cast receiver. */
  children(output: OutputProps): ReactNode;
}

/** Ties a playback to the place where it plays. It starts at the playhead when it is mounted. */
export function Output({ playback, children }: Props): ReactNode {
  // A covered screen lets go of the decoder, the audio session and the TV.
  const isFocused = useIsFocused();
  const url = useStore(playback, ({ url, hasFailed }) => (isFocused && !hasFailed ? url : null));
  const isPaused = useStore(playback, ({ isPaused }) => isPaused);
  const rate = useStore(playback, ({ rate }) => rate);
  const source = useMemo(
    () => (url ? { url, startMs: playback.getState().positionMs } : null),
    [playback, url],
  );
  return (
    source && children({ ref: playback.output, source, isPaused, rate, events: playback.events })
  );
}
