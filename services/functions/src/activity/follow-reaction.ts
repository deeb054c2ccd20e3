import type { Reaction } from '@showfinch/contracts';
import { reactionsOf, recordings } from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { recountReactions } from './counts';
import { itemAbout } from './inbox';
import { tell } from './tell';

/** What one person sends within this time of the reaction that was told is the same burst. */
export const BURST_MS = 60 * 60 * 1000;

export async function followReaction(
  { db }: Server,
  { id, before, after }: DocumentChange<Reaction>,
): Promise<void> {
  const reaction = after ?? before;
  if (!reaction) return;
  const { recordingId, userId, emoji, timestampMs } = reaction;
  const recording = (await recordings(db).doc(recordingId).get()).data();
  if (!recording) return;
  await recountReactions(db, recordingId);

  const topic = `reactions of ${userId} to ${recordingId}`;
  const { ref, createTime } = await reactionsOf(db, recordingId).doc(id).get();
  if (!createTime) {
    const others = await reactionsOf(db, recordingId).where('userId', '==', userId).limit(1).get();
    if (others.empty) await itemAbout(db, recording.ownerId, topic).delete();
    return;
  }

  await tell(db, recording.ownerId, {
    kind: 'reaction',
    subject: ref,
    topic,
    replaces: ({ createdAt }) => createTime.toMillis() - createdAt.toMillis() > BURST_MS,
    recordingId,
    commentId: null,
    actorId: userId,
    timestampMs,
    excerpt: emoji,
  });
}
