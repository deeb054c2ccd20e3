import { useIsFocused } from '@react-navigation/native';
import { formatClock } from '@showfinch/contracts';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createPlayback, type Playback } from '../stores/playback-store';
import type { Opening } from './use-opened-recording';

/** The screen's player. It follows the recording's versions, and rests while the screen is covered. */
export function usePlayback({ opened, reopen }: Opening, { autoplay = false } = {}): Playback {
  const [playback] = useState(() => createPlayback(reopen));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (autoplay) playback.play();
  }, [playback, autoplay]);

  useEffect(() => {
    if (opened) playback.follow(opened);
  }, [playback, opened]);

  useEffect(() => {
    if (!isFocused) playback.pause();
  }, [playback, isFocused]);

  return playback;
}

/** Plays from the moment that a route names. Opening the same moment again gives new `params`. */
export function useStartMoment(playback: Playback, params: { startMs?: number }): void {
  useEffect(() => {
    if (params.startMs === undefined) return;
    playback.seek(params.startMs);
    playback.play();
  }, [playback, params]);
}

/** The playhead as `0:42`. It renders its caller once a second, not at every report of progress. */
export function usePlayheadClock(playback: Playback): string {
  return useStore(playback, ({ positionMs }) => formatClock(positionMs));
}
