import {
  reactionId,
  type Comment,
  type InboxItem,
  type Reaction,
  type Recording,
} from '@showfinch/contracts';
import { daysFromNow } from '@showfinch/functions/src/activity/days';
import type { Caller } from '@showfinch/functions/src/core/caller';
import {
  commentsOf,
  inboxOf,
  reactionsOf,
  type Doc,
  type Ref,
} from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { Timestamp } from 'firebase-admin/firestore';

export function aComment(
  { db }: Server,
  recordingId: string,
  author: Caller,
  fields: Partial<Doc<Comment>> = {},
): Promise<Ref<Comment>> {
  return commentsOf(db, recordingId).add({
    recordingId,
    authorId: author.uid,
    authorName: author.displayName,
    parentId: null,
    timestampMs: 42_000,
    body: 'Sample comment',
    deleted: false,
    createdAt: Timestamp.now(),
    ...fields,
  });
}

export async function aReaction(
  { db }: Server,
  recordingId: string,
  { uid }: Caller,
  { emoji = '👍', timestampMs = 42_000 }: Partial<Reaction> = {},
): Promise<Ref<Reaction>> {
  const ref = reactionsOf(db, recordingId).doc(reactionId(uid, emoji, timestampMs));
  await ref.set({ recordingId, userId: uid, emoji, timestampMs });
  return ref;
}

/** Oldest first. */
export async function inboxItems({ db }: Server, { uid }: Caller): Promise<Doc<InboxItem>[]> {
  const { docs } = await inboxOf(db, uid).orderBy('createdAt').get();
  return docs.map((item) => item.data());
}

/** The inbox item that tells a member of a recording, not yet written. */
export function videoNews(recordingId: string, recording: Doc<Recording>): Doc<InboxItem> {
  return {
    kind: 'video',
    recordingId,
    recordingTitle: recording.title,
    orgId: recording.orgId,
    actorId: recording.ownerId,
    actorName: recording.ownerName,
    commentId: null,
    timestampMs: 0,
    excerpt: '',
    read: false,
    createdAt: recording.createdAt,
    expiresAt: daysFromNow(1),
  };
}
