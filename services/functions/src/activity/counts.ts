import { GrpcStatus, type Firestore, type Query } from 'firebase-admin/firestore';
import { commentsOf, reactionsOf, recordings } from '../core/collections';
import { tolerate } from '../core/tolerate';

export function recountComments(db: Firestore, recordingId: string): Promise<void> {
  const shown = commentsOf(db, recordingId).where('deleted', '==', false);
  return recount(db, recordingId, 'commentCount', shown);
}

export function recountReactions(db: Firestore, recordingId: string): Promise<void> {
  return recount(db, recordingId, 'reactionCount', reactionsOf(db, recordingId));
}

/** Counts afresh, where adding one would go wrong when a trigger runs twice. */
function recount(
  db: Firestore,
  recordingId: string,
  field: 'commentCount' | 'reactionCount',
  counted: Query,
): Promise<void> {
  const write = db.runTransaction(async (transaction) => {
    const { count } = (await transaction.get(counted.count())).data();
    transaction.update(recordings(db).doc(recordingId), { [field]: count });
  });
  return tolerate([GrpcStatus.NOT_FOUND], write);
}
