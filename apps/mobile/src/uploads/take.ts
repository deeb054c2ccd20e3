import type {
  Aspect,
  LibraryContext,
  RecordingKind,
  RecordingStatus,
  Turn,
  UploadTicket,
} from '@showfinch/contracts';

interface TakeFacts extends LibraryContext {
  /** The recording's id. */
  id: string;
  kind: RecordingKind;
  title: string;
  aspect?: Aspect;
  createdAt: number;
}

export interface NewTake extends TakeFacts {
  filePath: string;
}

/**
 * `writing`: a recorder still adds to the file. `finished`: the file is whole, and on its way.
 * `delivered`: the server has every part, and the file is kept until the master is made.
 */
type TakePhase = 'writing' | 'finished' | 'delivered';

/** A recorded or imported file on this phone, as the queue stores it. */
export interface Take extends NewTake {
  phase: TakePhase;
  ticket: UploadTicket | null;
  turns: Turn[];
  /** How often the step that holds it up has failed. */
  attempts: number;
  isDiscarded: boolean;
}

/** What screens know of a take in the queue. */
export interface QueuedTake extends TakeFacts {
  /** The link is null until the server has heard of the take. */
  shareSlug: string | null;
  shareUrl: string | null;
  /** From `processing` on, the recording's own status says more. */
  status: Exclude<RecordingStatus, 'ready'>;
  /** Offline, or between two tries. */
  isWaiting: boolean;
  sentBytes: number;
  totalBytes: number;
  /** From 0 to 1. */
  progress: number;
}
