import {
  DELETED_COMMENT,
  reactionId,
  type Comment,
  type Reaction,
  type User,
} from '@showfinch/contracts';
import { collection, doc, serverTimestamp, type CollectionReference } from 'firebase/firestore';
import type { Backend } from './backend';
import { liveQuery, type Live } from './live';
import { createOnce, write } from './write';

type NewComment = Pick<Comment, 'id' | 'recordingId' | 'parentId' | 'timestampMs' | 'body'>;

function commentsOf({ db }: Backend, recordingId: string): CollectionReference {
  return collection(db, 'recordings', recordingId, 'comments');
}

function reactionsOf({ db }: Backend, recordingId: string): CollectionReference {
  return collection(db, 'recordings', recordingId, 'reactions');
}

export function liveComments(backend: Backend, recordingId: string): Live<Comment[]> {
  return liveQuery(commentsOf(backend, recordingId));
}

export function liveReactions(backend: Backend, recordingId: string): Live<Reaction[]> {
  return liveQuery(reactionsOf(backend, recordingId));
}

export function newCommentId(backend: Backend, recordingId: string): string {
  return doc(commentsOf(backend, recordingId)).id;
}

/** Sending the same id again, after a reply that was lost, posts nothing twice. */
export function addComment(
  backend: Backend,
  author: User,
  { id, ...comment }: NewComment,
): Promise<void> {
  return createOnce(backend, doc(commentsOf(backend, comment.recordingId), id), {
    ...comment,
    authorId: author.id,
    authorName: author.displayName,
    deleted: false,
    createdAt: serverTimestamp(),
  });
}

export function deleteComment(backend: Backend, { recordingId, id }: Comment): Promise<void> {
  const reference = doc(commentsOf(backend, recordingId), id);
  return write(backend, (changes) => changes.update(reference, DELETED_COMMENT));
}

/** A repeat within the same second of video changes nothing. */
export function addReaction(backend: Backend, reaction: Omit<Reaction, 'id'>): Promise<void> {
  const { recordingId, userId, emoji, timestampMs } = reaction;
  const reference = doc(reactionsOf(backend, recordingId), reactionId(userId, emoji, timestampMs));
  return createOnce(backend, reference, reaction);
}
