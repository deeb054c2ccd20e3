import type { Unsubscribe } from './unsubscribe';

export interface IndicatedTake {
  recordingId: string;
  kind: 'screen' | 'camera';
  /** While `recording`, the system counts on from `elapsedMs` by itself. */
  phase: 'starting' | 'recording' | 'paused';
  elapsedMs: number;
}

/** A Live Activity on iOS, an ongoing notification on Android. */
export interface LiveIndicator {
  /**
   * Shows or updates the indicator; call it when the phase changes, not on each tick. It never
   * rejects: a take goes on where the user has turned indicators off.
   *
   * Await it with `starting` before the take begins. Android asks to post notifications then, and
   * iOS starts a Live Activity only for an app on screen, which it may not be after the prompt.
   */
  show(take: IndicatedTake): Promise<void>;

  /** Removes the indicator, also one that an earlier run of the app left behind. */
  hide(): Promise<void>;

  /**
   * Stop opens `showfinch://recording/<id>`, which navigation routes to Detail, and tells this
   * listener, from a cold start too. Ignore an id that is not the live take's. Native code has by
   * then asked a screen take to end; a camera take is the listener's to stop.
   */
  onStop(listener: (recordingId: string) => void): Unsubscribe;
}
