import type { PartSize, Recording, Turn } from '@showfinch/contracts';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { collectionAt, recordings, type Doc, type Ref } from '../core/collections';
import { read } from '../core/read';
import type { MasterPlan } from '../media/video/master-plan';

const SILENT_PHONE_MS = 24 * 60 * 60 * 1000;

export interface ListedPart extends PartSize {
  /** Null when the list is the server's own, of what arrived from a phone that went silent. */
  sha256: string | null;
}

/** The work of turning one list of parts into a master. */
export interface Job {
  id: string;
  parts: ListedPart[];
  turns: Turn[];
  partial: boolean;
  /** Every part matched the phone's own list. */
  verified: boolean;
  /** The joined file and how to encode it, once it has been examined. */
  source: { key: string; plan: MasterPlan } | null;
  /** The chunks encoded so far, by their place in the plan. */
  chunkKeys: Record<number, string>;
  /** It made a master, or found that the file cannot make one. */
  finished: boolean;
  restarts: number;
}

/** `recordings/{recordingId}/upload/current`, which no client can read. */
export interface Upload {
  uploadId: string;
  /** The size signed for each part, by its number. */
  partBytes: Record<number, number>;
  job: Job | null;
  /** When the sweep steps in, unless the phone or a task is heard from first. */
  dueAt?: number;
}

export interface UploadState {
  recordingRef: Ref<Recording>;
  recording: Doc<Recording>;
  uploadRef: Ref<Upload>;
  upload: Doc<Upload>;
}

export const uploadOf = (db: Firestore, recordingId: string): Ref<Upload> =>
  collectionAt<Upload>(db, `recordings/${recordingId}/upload`).doc('current');

/** A recording with its upload, or null once it has been deleted. */
export async function loadUpload(
  db: Firestore,
  recordingId: string,
  transaction?: Transaction,
): Promise<UploadState | null> {
  const recordingRef = recordings(db).doc(recordingId);
  const uploadRef = uploadOf(db, recordingId);
  const [recording, upload] = await Promise.all([
    read(recordingRef, transaction),
    read(uploadRef, transaction),
  ]);
  return recording && upload ? { recordingRef, recording, uploadRef, upload } : null;
}

/** When a phone that says no more from now on counts as gone. */
export function whenPhoneIsSilent(): Timestamp {
  return Timestamp.fromMillis(Date.now() + SILENT_PHONE_MS);
}
