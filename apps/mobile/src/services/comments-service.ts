import {
  DELETED_COMMENT,
  reactionId,
  type Comment,
  type Reaction,
  type User,
} from '@showfinch/contracts';
import {
  addDoc,
  collection,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type CollectionReference,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';
import { liveQuery, type Live } from './live';

export type NewComment = Pick<Comment, 'recordingId' | 'parentId' | 'timestampMs' | 'body'>;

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
  const { id } = await addDoc(commentsOf(backend, comment.recordingId), {
    ...comment,
    authorId: author.id,
    authorName: author.displayName,
    deleted: false,
    createdAt: serverTimestamp(),
  }).catch(rethrow);
  return id;
}

export function deleteComment(backend: Backend, { recordingId, id }: Comment): Promise<void> {
  return updateDoc(doc(commentsOf(backend, recordingId), id), DELETED_COMMENT).catch(rethrow);
}

/** The rules refuse a repeat within the same second of video, which is no failure to the user. */
export async function addReaction(backend: Backend, reaction: Omit<Reaction, 'id'>): Promise<void> {
  const { recordingId, userId, emoji, timestampMs } = reaction;
  const reference = doc(reactionsOf(backend, recordingId), reactionId(userId, emoji, timestampMs));
  try {
    await setDoc(reference, reaction);
  } catch (error) {
    const earlier = await getDoc(reference).catch(rethrow);
    if (!earlier.exists()) rethrow(error);
  }
}
