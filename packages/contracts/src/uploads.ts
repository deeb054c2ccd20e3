import type { Aspect, RecordingKind } from './recordings';
import type { LibraryContext } from './teams';

export const MAX_VIDEO_MS = 2 * 60 * 60 * 1000;
export const MAX_FILE_BYTES = 4 * 2 ** 30;
export const MAX_PART_BYTES = 64 * 2 ** 20;
export const MAX_PARTS = 2000;
export const MAX_PARTS_PER_SIGNING = 100;
export const MAX_PHOTO_PIXELS = 250_000_000;

export interface PartSize {
  number: number;
  bytes: number;
}

export interface PartDigest extends PartSize {
  sha256: string;
}

/** From `atMs` on, the picture needs this much clockwise rotation to be upright. */
export interface Turn {
  atMs: number;
  degrees: 0 | 90 | 180 | 270;
}

export interface NewUpload extends LibraryContext {
  recordingId: string;
  kind: RecordingKind;
  title: string;
  aspect?: Aspect;
}

export interface UploadTicket {
  /** A secret that stands in for sign-in on this one upload. */
  uploadId: string;
  shareSlug: string;
  shareUrl: string;
}

export interface UploadsApi {
  createUpload(request: NewUpload): UploadTicket;
  signParts(request: { uploadId: string; parts: PartSize[] }): { urls: string[] };
  completeUpload(request: { uploadId: string; parts: PartDigest[]; turns?: Turn[] }): {
    missingParts: number[];
  };
  /** Says that the phone stopped or retried (`uploading`), or gave up on a part (`failed`). */
  reportUpload(request: { uploadId: string; status: 'uploading' | 'failed' }): void;
}
