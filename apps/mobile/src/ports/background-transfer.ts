import type { RequestOf } from '@showfinch/contracts';

export interface TransferProgress {
  /** How many recordings are still on their way, a live take included. */
  uploadCount: number;
  sentBytes: number;
  totalBytes: number;
}

/** A closed file, cut and hashed to its end. */
export interface Shipment {
  recordingId: string;
  filePath: string;
  /** Its `parts` lie back to back in the file, in the order of their numbers. */
  completion: RequestOf<'completeUpload'>;
  /** The numbers of the parts that are not stored yet. */
  unsentParts: number[];
}

/** The system's own uploader, which goes on while the app is suspended or gone. */
export interface Courier {
  /**
   * Hands over all the unsent parts at once. When the last is stored, native code calls
   * `completeUpload`, so the recording becomes ready without the app.
   *
   * Resolves when the system holds none of them any more, and waits out time offline. It never
   * rejects and never retries: the queue sends each part that `onPartSent` did not name through
   * `MediaStore`, where failures are counted and explained, and then completes as usual.
   *
   * After a relaunch, call it again: it names what was stored meanwhile, and doubles nothing.
   */
  carry(shipment: Shipment, onPartSent: (partNumber: number) => void): Promise<void>;

  /** Withdraws a shipment, on Discard, Delete or sign-out. Its `carry` resolves. */
  cancel(recordingId: string): Promise<void>;
}

export interface BackgroundTransfer {
  /**
   * Tell it each change while the queue has work, from a take's Start on, and null when it has
   * none. It keeps JavaScript running off screen: on Android under a foreground service that shows
   * the progress, on iOS for the half minute that the system grants.
   */
  report(progress: TransferProgress | null): void;

  /** Null on Android, where the queue itself keeps running. */
  readonly courier: Courier | null;
}
