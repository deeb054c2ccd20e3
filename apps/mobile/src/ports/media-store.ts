import type { NewUpload, PartDigest, Recording, Turn, UploadTicket } from '@showfinch/contracts';
import type { Unsubscribe } from './unsubscribe';

/** A part is passed as a file, so that video never enters the JavaScript heap. */
export interface PartFile {
  path: string;
  bytes: number;
  onProgress(sentBytes: number): void;
}

export interface MediaStore {
  /** Makes the recording and its link. A repeat gives the same ticket. */
  createUpload(upload: NewUpload): Promise<UploadTicket>;
  /** A repeated number replaces the earlier part. */
  putPart(uploadId: string, number: number, file: PartFile): Promise<void>;
  /** Gives the numbers of the parts that the store lacks. It is safe to repeat. */
  complete(uploadId: string, parts: PartDigest[], turns: Turn[]): Promise<number[]>;
  /** Where the recording plays, or null until it does. */
  urlFor(shareSlug: string): Promise<string | null>;
}

export type RemoteState = Pick<Recording, 'status' | 'masterReady' | 'partial'>;

/** What the queue tells and asks the server about a recording, apart from its bytes. */
export interface RemoteRecordings {
  report(uploadId: string, status: 'uploading' | 'failed'): Promise<void>;
  remove(recordingId: string): Promise<void>;
  /** Tells the listener each state that the server confirms, and null once it can't be read. */
  watch(recordingId: string, listener: (state: RemoteState | null) => void): Unsubscribe;
}
