import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { sha256 } from '../core/digest';
import { Refusal } from '../core/refusal';
import { loadUpload, type UploadState } from './upload';

const UPLOAD_ID = /^(?<recordingId>[A-Za-z0-9]+)_[0-9a-f]{48}$/;

export function newUploadId(recordingId: string): string {
  return `${recordingId}_${randomBytes(24).toString('hex')}`;
}

/** The upload that the secret opens. */
export async function unlockUpload(
  db: Firestore,
  uploadId: string,
  transaction?: Transaction,
): Promise<UploadState> {
  const recordingId = UPLOAD_ID.exec(uploadId)?.groups?.recordingId;
  if (!recordingId) throw new Refusal('notFound');
  const state = await loadUpload(db, recordingId, transaction);
  if (!state) throw new Refusal('recordingDeleted');
  // The time that comparing digests takes says nothing of the secret.
  if (sha256(state.upload.uploadId) !== sha256(uploadId)) throw new Refusal('notFound');
  return state;
}
