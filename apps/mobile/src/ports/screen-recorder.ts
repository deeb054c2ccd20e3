import type { Aspect, PartDigest, Turn } from '@showfinch/contracts';
import type { Unsubscribe } from './unsubscribe';

/**
 * Why a take ended. `stopped` is the user's doing: in the app, the live indicator or the system's
 * own controls. `interrupted` is a fault of the writer or the death of its process. Whatever the
 * reason, the file keeps what was written.
 */
export type ScreenTakeEnding = 'stopped' | 'limitReached' | 'diskFull' | 'interrupted';

export interface ScreenTake {
  /** The id given to `start`, or a new one for a broadcast begun from Control Center. */
  recordingId: string;
  /** A fragmented MP4 that only grows. It is the queue's to delete, once the take has ended. */
  filePath: string;
  /** Milliseconds since the epoch. */
  startedAt: number;
  aspect: Aspect;
  /** Null while it records. */
  ending: ScreenTakeEnding | null;
  /** What the recorder has stored by itself: parts 1 to n, back to back from the first byte. */
  sentParts: PartDigest[];
  /** For `completeUpload`. Empty where the system keeps the picture upright. */
  turns: Turn[];
}

export interface ScreenRecorder {
  /**
   * True on iOS, where a broadcast extension records while the app is suspended or gone. The queue
   * must not cut such a take while it is live, nor take a relaunch for its end. When it has ended,
   * the queue adopts `sentParts`, cuts the rest of the file and completes the upload. If the take
   * ended without the app, the extension has tried that too, with the same cuts.
   *
   * False on Android, where the cutter follows `filePath` as it follows the camera's file.
   */
  readonly sendsOwnParts: boolean;

  /** False on iOS, where the microphone switch is on the system's sheet. */
  readonly choosesMicrophone: boolean;

  /**
   * Shows the system's prompt. Gives the take once it records, or null if the user declined, so
   * create the upload only afterwards. Without microphone permission the take is silent.
   */
  start(request: { recordingId: string; withMicrophone: boolean }): Promise<ScreenTake | null>;

  /** Gives a recorder that `sendsOwnParts` its upload, however late. Until then it only writes. */
  sendTo(recordingId: string, uploadId: string): Promise<void>;

  /** Asks the live take to end; `watch` tells when its file is closed. Withdraws an open `start`. */
  stop(): void;

  /**
   * Tells the listener every take that is not yet forgotten, now and on each change. This is how
   * the app learns of an ending, and on iOS of takes that began or ended while it was not running.
   * On Android a take dies with the app, and is not listed after a relaunch.
   */
  watch(listener: (takes: ScreenTake[]) => void): Unsubscribe;

  /** Drops an ended take from the list once the queue has saved it. Its file stays. */
  forget(recordingId: string): Promise<void>;
}
