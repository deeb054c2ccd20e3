import {
  DELETED_COMMENT,
  reactionId,
  type Comment,
  type Reaction,
  type User,
} from '@showfinch/contracts';
import {
  collection,
  doc,
  getDoc,
  serverTimestamp,
  type CollectionReference,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';
import { liveQuery, type Live } from './live';
import { write } from './write';

type NewComment = Pick<Comment, 'recordingId' | 'parentId' | 'timestampMs' | 'body'>;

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

/** Gives the new comment's id. */
export async function addComment(
  backend: Backend,
  author: User,
  comment: NewComment,
): Promise<string> {
  const reference = doc(commentsOf(backend, comment.recordingId));
  const fields = {
    ...comment,
    authorId: author.id,
    authorName: author.displayName,
    deleted: false,
    createdAt: serverTimestamp(),
  };
  await write(backend, (changes) => changes.set(reference, fields));
  return reference.id;
}

export function deleteComment(backend: Backend, { recordingId, id }: Comment): Promise<void> {
  const reference = doc(commentsOf(backend, recordingId), id);
  return write(backend, (changes) => changes.update(reference, DELETED_COMMENT));
}

/** The rules refuse a repeat within the same second of video, which is no failure to the user. */
export async function addReaction(backend: Backend, reaction: Omit<Reaction, 'id'>): Promise<void> {
  const { recordingId, userId, emoji, timestampMs } = reaction;
  const reference = doc(reactionsOf(backend, recordingId), reactionId(userId, emoji, timestampMs));
  try {
    await write(backend, (changes) => changes.set(reference, reaction));
  } catch (error) {
    const earlier = await getDoc(reference).catch(rethrow);
    if (!earlier.exists()) throw error;
  }
}
