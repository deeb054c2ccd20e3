import {
  isTake,
  SHARE_SLUG_LENGTH,
  type NewUpload,
  type Recording,
  type UploadTicket,
} from '@showfinch/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import type { Caller } from '../core/caller';
import { recordings, users, type Doc } from '../core/collections';
import { read } from '../core/read';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { tombstones } from '../sharing/tombstones';
import { resolveContext } from '../teams/membership';
import { loadUpload, uploadOf, whenPhoneIsSilent } from './upload';
import { newUploadId } from './upload-id';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export async function createUpload(
  { db, settings }: Server,
  caller: Caller,
  request: NewUpload,
): Promise<UploadTicket> {
  const { recordingId } = request;
  return db.runTransaction(async (transaction) => {
    const [user, tombstone, existing, context] = await Promise.all([
      read(users(db).doc(caller.uid), transaction),
      transaction.get(tombstones(db).doc(recordingId)),
      loadUpload(db, recordingId, transaction),
      resolveContext(db, request, caller.uid, transaction),
    ]);
    // An account's deletion may have begun since the caller was looked up.
    if (!user) throw new Refusal('signedOut');
    if (tombstone.exists) throw new Refusal('recordingDeleted');
    if (existing) {
      if (existing.recording.ownerId !== caller.uid) throw new Refusal('notOwner');
      return ticketOf(existing.recording, existing.upload.uploadId);
    }

    const owner = { ...caller, displayName: user.displayName };
    const recording = newRecording(owner, { ...request, ...context }, settings.shareOrigin);
    const uploadId = newUploadId(recordingId);
    transaction.create(recordings(db).doc(recordingId), recording);
    transaction.create(uploadOf(db, recordingId), {
      uploadId,
      partBytes: {},
      job: null,
      dueAt: whenPhoneIsSilent(),
    });
    return ticketOf(recording, uploadId);
  });
}

function ticketOf({ shareSlug, shareUrl }: Doc<Recording>, uploadId: string): UploadTicket {
  return { uploadId, shareSlug, shareUrl };
}

function newSlug(): string {
  const pick = (): string => SLUG_ALPHABET.charAt(randomInt(SLUG_ALPHABET.length));
  return Array.from({ length: SHARE_SLUG_LENGTH }, pick).join('');
}

function newRecording(owner: Caller, upload: NewUpload, shareOrigin: string): Doc<Recording> {
  const shareSlug = newSlug();
  const now = Timestamp.now();
  return {
    ownerId: owner.uid,
    ownerName: owner.displayName,
    orgId: upload.orgId,
    spaceId: upload.spaceId,
    folderId: null,
    title: upload.title,
    kind: upload.kind,
    aspect: upload.aspect ?? 'portrait',
    shareSlug,
    shareUrl: `${shareOrigin}/s/${shareSlug}`,
    visibility: 'public',
    hasPassword: false,
    status: isTake(upload.kind) ? 'recording' : 'uploading',
    failureReason: null,
    partial: false,
    version: 1,
    durationMs: 0,
    masterReady: false,
    masterDurationMs: 0,
    keptRanges: null,
    editState: null,
    insightsState: 'pending',
    sourceKey: null,
    playbackKey: null,
    thumbnailKey: null,
    captionsKey: null,
    viewCount: 0,
    commentCount: 0,
    reactionCount: 0,
    createdAt: now,
    updatedAt: now,
  };
}
