import type { OutputProps } from '@showfinch/mobile/src/ports/video';
import { useEffect, useImperativeHandle, useState, type ComponentType } from 'react';

interface Playing<Props> {
  props: Props;
  positionMs: number;
  isLoaded: boolean;
  isFloating: boolean;
}

export type OutputState<Props> = Props & Omit<Playing<Props>, 'props'> & { url: string };

export interface SimulatedOutput<Props> {
  View: ComponentType<Props>;
  /** What the view that was mounted last is doing, or null without one. */
  current(): OutputState<Props> | null;
  /** Plays on to a moment. Then it reads the file again, and fails if its URL no longer works. */
  playTo(positionMs: number): Promise<void>;
}

/** A player with no picture and no clock. It really fetches its URL, and moves only when told. */
export function createSimulatedOutput<Props extends OutputProps>(): SimulatedOutput<Props> {
  const mounted = new Set<Playing<Props>>();

  async function read(playing: Playing<Props>): Promise<void> {
    const { source, events } = playing.props;
    const isReadable = await canRead(source.url);
    if (!mounted.has(playing) || playing.props.source !== source) return;
    playing.isLoaded = isReadable;
    if (!isReadable) return events.onError();
    events.onBuffering(false);
    events.onProgress(playing.positionMs);
  }

  function View(props: Props): null {
    const { ref, source, isPaused, events } = props;
    const [playing] = useState({ props, positionMs: 0, isLoaded: false, isFloating: false });

    useImperativeHandle(ref, () => ({
      seek(positionMs) {
        playing.positionMs = positionMs;
        if (playing.isLoaded) events.onProgress(positionMs);
      },
      enterPictureInPicture() {
        playing.isFloating = true;
      },
    }));

    useEffect(() => {
      playing.props = props;
    });

    useEffect(() => {
      mounted.add(playing);
      return () => void mounted.delete(playing);
    }, [playing]);

    useEffect(() => {
      Object.assign(playing, { isLoaded: false, positionMs: source.startMs });
      void read(playing);
    }, [playing, source]);

    useEffect(() => {
      if (!isPaused && playing.isLoaded) events.onProgress(playing.positionMs);
    }, [playing, isPaused, events]);

    return null;
  }

  return {
    View,
    current() {
      const playing = [...mounted].at(-1);
      if (!playing) return null;
      const { props, ...state } = playing;
      return { ...props, ...state, url: props.source.url };
    },
    async playTo(positionMs) {
      const playing = [...mounted].at(-1);
      if (!playing) throw new Error('No video is on screen');
      playing.positionMs = positionMs;
      playing.props.events.onProgress(positionMs);
      await read(playing);
    },
  };
}

async function canRead(url: string): Promise<boolean> {
  try {
    const response = await fetch(url, { headers: { Range: 'bytes=0-0' } });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}
