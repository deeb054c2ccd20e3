import type { Comment } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { commentsOf, recordings, type Doc } from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { deleteEach } from '../core/write-each';
import { recountComments } from './counts';
import { itemsOfComment } from './inbox';
import { tell } from './tell';

const EXCERPT_LENGTH = 200;

export async function followComment(
  { db }: Server,
  { id, before, after }: DocumentChange<Comment>,
): Promise<void> {
  // A renamed author or a removed placeholder changes neither the count nor an inbox.
  if (!after || before?.deleted === after.deleted) return;
  if (after.deleted) return settleDeletedComment(db, id, after);
  await recountComments(db, after.recordingId);
  await announce(db, id, after);
}

async function settleDeletedComment(
  db: Firestore,
  commentId: string,
  { recordingId, parentId }: Doc<Comment>,
): Promise<void> {
  await recountComments(db, recordingId);
  await deleteEach(itemsOfComment(db, recordingId, commentId));
  await removeLonePlaceholder(db, recordingId, commentId);
  if (parentId) await removeLonePlaceholder(db, recordingId, parentId);
}

async function removeLonePlaceholder(
  db: Firestore,
  recordingId: string,
  commentId: string,
): Promise<void> {
  const ref = commentsOf(db, recordingId).doc(commentId);
  const replies = commentsOf(db, recordingId).where('parentId', '==', commentId).limit(1);
  await db.runTransaction(async (transaction) => {
    if (!(await transaction.get(ref)).data()?.deleted) return;
    if ((await transaction.get(replies)).empty) transaction.delete(ref);
  });
}

async function announce(db: Firestore, commentId: string, comment: Doc<Comment>): Promise<void> {
  const { recordingId, authorId, timestampMs, body } = comment;
  const recording = (await recordings(db).doc(recordingId).get()).data();
  if (!recording || !authorId) return;

  const subject = commentsOf(db, recordingId).doc(commentId);
  const news = {
    subject,
    topic: subject.path,
    recordingId,
    commentId,
    actorId: authorId,
    timestampMs,
    excerpt: [...body].slice(0, EXCERPT_LENGTH).join(''),
  };
  const answered = await authorsAnsweredBy(db, comment);
  for (const readerId of new Set([...answered, recording.ownerId])) {
    await tell(db, readerId, { ...news, kind: answered.includes(readerId) ? 'reply' : 'comment' });
  }
}

/** A reply to a reply hangs from the root, so it answers everyone who spoke before it. */
async function authorsAnsweredBy(db: Firestore, reply: Doc<Comment>): Promise<string[]> {
  const { recordingId, parentId, createdAt } = reply;
  if (!parentId) return [];
  const [root, replies] = await Promise.all([
    commentsOf(db, recordingId).doc(parentId).get(),
    commentsOf(db, recordingId).where('parentId', '==', parentId).get(),
  ]);
  return [root, ...replies.docs].flatMap((found) => {
    const comment = found.data();
    return comment?.authorId && comment.createdAt <= createdAt ? [comment.authorId] : [];
  });
}
