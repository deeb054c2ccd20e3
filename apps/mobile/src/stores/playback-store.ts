import { toMasterTime, toVersionTime, type OpenedRecording } from '@showfinch/contracts';
import type { RefObject } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutputEvents, OutputHandle } from '../ports/video';
import { clamp } from '../utils/clamp';

/** Two positions this close are the same place. */
const NEAR_MS = 1000;
/** For this long after a seek, an output may still report where it was. */
const SEEK_SETTLES_MS = 1500;

export type Media = Pick<
  OpenedRecording,
  'playbackUrl' | 'urlLifetimeMs' | 'version' | 'durationMs' | 'keptRanges'
>;

interface PlaybackState {
  /** Null until there is something to play. */
  url: string | null;
  durationMs: number;
  positionMs: number;
  rate: number;
  isPaused: boolean;
  isBuffering: boolean;
  hasStarted: boolean;
  hasFailed: boolean;
}

/** One screen's player. It outlasts its outputs, URLs and versions, and keeps the place across them. */
export interface Playback extends StoreApi<PlaybackState> {
  output: RefObject<OutputHandle | null>;
  events: OutputEvents;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  /** Takes the server's latest word. Only a new version interrupts what is playing. */
  follow(media: Media): void;
  /** Asks for a new URL and goes on from the same place. */
  renew(): Promise<void>;
}

export function createPlayback(reopen: () => Promise<Media | undefined>): Playback {
  const store = createStore<PlaybackState>(() => ({
    url: null,
    durationMs: 0,
    positionMs: 0,
    rate: 1,
    isPaused: true,
    isBuffering: true,
    hasStarted: false,
    hasFailed: false,
  }));
  const { getState, setState } = store;
  const output: Playback['output'] = { current: null };
  let loaded: (Media & { expiresAt: number }) | undefined;
  let soughtAt = 0;
  let lastErrorMs = -Infinity;

  function load(media: Media): void {
    const { positionMs } = getState();
    const placeMs = loaded
      ? toVersionTime(media.keptRanges, toMasterTime(loaded.keptRanges, positionMs))
      : positionMs;
    loaded = { ...media, expiresAt: Date.now() + media.urlLifetimeMs };
    soughtAt = Date.now();
    setState({
      url: media.playbackUrl,
      durationMs: media.durationMs,
      positionMs: Math.min(placeMs, media.durationMs),
      isBuffering: true,
      hasFailed: false,
    });
  }

  function seek(toMs: number): void {
    const positionMs = clamp(Math.round(toMs), 0, loaded ? getState().durationMs : Infinity);
    soughtAt = Date.now();
    setState({ positionMs });
    // A listener may have sought again by now, as the editor does to skip a cut.
    output.current?.seek(getState().positionMs);
  }

  async function renew(): Promise<void> {
    const { url, hasFailed: isRetry } = getState();
    if (isRetry) setState({ url: null, hasFailed: false, isBuffering: true });
    const media = await reopen();
    // An output does not load again the very URL that it failed on.
    if (!media?.playbackUrl || (media.playbackUrl === url && !isRetry)) fail();
    else if (media.playbackUrl !== getState().url) load(media);
  }

  function fail(): void {
    setState({ hasFailed: true, isBuffering: false });
  }

  const events: OutputEvents = {
    onProgress(reportedMs) {
      const { positionMs, durationMs, isPaused, isBuffering, hasStarted } = getState();
      const isSettling = Date.now() - soughtAt < SEEK_SETTLES_MS;
      if (isSettling && Math.abs(reportedMs - positionMs) > NEAR_MS) return;
      soughtAt = 0;
      setState({
        positionMs: clamp(Math.round(reportedMs), 0, durationMs),
        hasStarted: hasStarted || !(isPaused || isBuffering),
      });
    },
    onBuffering(isBuffering) {
      setState({ isBuffering });
      // iOS may wait for ever on a URL that has run out, where others report an error.
      if (isBuffering && loaded && Date.now() > loaded.expiresAt) void renew();
    },
    onPausedChange: (isPaused) => setState({ isPaused }),
    onEnd: () => setState({ isPaused: true, positionMs: getState().durationMs }),
    onError() {
      // A URL that ran out and a damaged file look alike, but a new URL cures only the first.
      const { positionMs } = getState();
      if (Math.abs(positionMs - lastErrorMs) < NEAR_MS) return fail();
      lastErrorMs = positionMs;
      setState({ isBuffering: true });
      void renew();
    },
  };

  return {
    ...store,
    output,
    events,
    seek,
    renew,
    play() {
      const { positionMs, durationMs } = getState();
      if (loaded && positionMs >= durationMs) seek(0);
      setState({ isPaused: false });
    },
    pause: () => setState({ isPaused: true }),
    follow(media) {
      if (!media.playbackUrl) return;
      if (media.version === loaded?.version) setState({ durationMs: media.durationMs });
      else load(media);
    },
  };
}
