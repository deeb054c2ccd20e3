import type { ComponentType, Ref } from 'react';

export interface OutputHandle {
  seek(positionMs: number): void;
  /** A TV has none. */
  enterPictureInPicture?(): void;
}

export interface OutputEvents {
  onProgress(positionMs: number): void;
  /** False once a source has loaded, and whenever a stall ends. */
  onBuffering(isBuffering: boolean): void;
  /** Something other than the app paused or resumed it: a call, headphones, a TV's remote. */
  onPausedChange(isPaused: boolean): void;
  onEnd(): void;
  onError(): void;
}

/** An output is where a video plays: on the phone's screen or on a TV. */
export interface OutputProps {
  ref: Ref<OutputHandle>;
  /** Each new object is loaded, so keep one for as long as it should play. */
  source: { url: string; startMs: number };
  isPaused: boolean;
  rate: number;
  events: OutputEvents;
}

export interface VideoViewProps extends OutputProps {
  /** Reports progress almost frame by frame, and stays out of picture-in-picture and AirPlay. */
  isForEditing?: boolean;
}

export interface Video {
  /** Fits the picture inside its parent. It draws no controls. */
  View: ComponentType<VideoViewProps>;
}
