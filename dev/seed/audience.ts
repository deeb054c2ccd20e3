import { daysFromNow } from '@showfinch/functions/src/activity/days';
import { recordView } from '@showfinch/functions/src/activity/views';
import type { Server } from '@showfinch/functions/src/core/server';
import { aComment, aReaction } from '../testing/activity';
import type { Talk } from './talks';
import type { DemoTeam } from './team';

/** Gives a recording its comments, replies, reactions and views. */
export async function addAudience(
  server: Server,
  { people }: DemoTeam,
  recordingId: string,
  { comments, reactions, dailyViews }: Talk,
): Promise<void> {
  for (const { by, body, atSeconds, replies = [] } of comments) {
    const timestampMs = atSeconds * 1000;
    const root = await aComment(server, recordingId, people[by], { body, timestampMs });
    for (const reply of replies) {
      const fields = { body: reply.body, timestampMs, parentId: root.id };
      await aComment(server, recordingId, people[reply.by], fields);
    }
  }
  for (const [by, emoji, atSeconds] of reactions) {
    await aReaction(server, recordingId, people[by], { emoji, timestampMs: atSeconds * 1000 });
  }
  for (const [daysAgo, views] of dailyViews.toReversed().entries()) {
    for (let viewer = 0; viewer < views; viewer += 1) {
      await recordView(server.db, recordingId, { anonymousId: `${viewer}` }, daysFromNow(-daysAgo));
    }
  }
}
