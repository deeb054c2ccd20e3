import { daysFromNow } from '@showfinch/functions/src/activity/days';
import { recordView } from '@showfinch/functions/src/activity/views';
import type { Server } from '@showfinch/functions/src/core/server';
import { aComment, aReaction } from '../../testing/activity';
import { call } from '../../testing/api';
import { addMember, aRecording, aTeam } from '../../testing/builders';
import { aUser } from '../../testing/users';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

const VIEWS_BY_DAYS_AGO = [3, 5, 2, 0, 0, 1, 4, 6, 3, 2, 0, 0, 1, 2, 3, 1, 0, 0, 0, 2, 1];

async function addViews({ db }: Server, recordingId: string): Promise<void> {
  for (const [daysAgo, views] of VIEWS_BY_DAYS_AGO.entries()) {
    for (let viewer = 0; viewer < views; viewer++) {
      await recordView(db, recordingId, { anonymousId: String(viewer) }, daysFromNow(-daysAgo));
    }
  }
}

export const scenes: Scenes = {
  async noActivity(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.tap('Inbox');
    await stage.see('Nothing new');
    await stage.shoot('inbox-empty');
    await stage.tap('Stats');
    await stage.see('No stats yet');
    await stage.shoot('stats-empty');
  },

  async activityNotLoaded(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.see('No recordings yet');
    await stage.stall('firestore');
    await stage.tap('Inbox');
    await stage.shoot('inbox-loading');
    await stage.see('Retry');
    await stage.shoot('inbox-error');
    await stage.tap('Stats');
    await stage.shoot('stats-loading');
    await stage.goOffline();
    await stage.shoot('stats-offline');
  },

  async inbox(stage) {
    const { server } = stage;
    const { orgId, spaceId, owner, member } = await aTeam(server);
    const inSpace = { orgId, spaceId, thumbnailKey: null };
    const longNamed = await aUser(server, { displayName: HARD_TEXT.longName });
    await addMember(server, orgId, longNamed);
    const mine = await aRecording(server, owner, { ...inSpace, title: HARD_TEXT.longTitle });
    const theirs = await aRecording(server, member, { ...inSpace, title: HARD_TEXT.rightToLeft });
    const question = await aComment(server, theirs.id, owner);
    await aComment(server, theirs.id, longNamed, { parentId: question.id, body: HARD_TEXT.cjk });
    await aReaction(server, mine.id, member, { emoji: '🎉' });
    await aComment(server, mine.id, member, { body: 'Could the total stay in view on this step?' });
    const other = await aTeam(server, 'Second Sample Team');
    await call('inviteMembers', { orgId: other.orgId, emails: [owner.email] }, other.owner);

    await stage.signIn(owner);
    await stage.tap('Inbox, 5 unread');
    await stage.see('Max Member commented');
    await stage.shoot('inbox');
    await stage.tap('Mark all as read');
    await stage.page.getByLabel('Mark all as read').waitFor({ state: 'hidden' });
    await stage.goOffline();
    await stage.shoot('inbox-offline');
  },

  async stats(stage) {
    const { server } = stage;
    const { orgId, spaceId, owner } = await aTeam(server);
    const add = (title: string, counts = {}): Promise<{ id: string }> =>
      aRecording(server, owner, { orgId, spaceId, thumbnailKey: null, title, ...counts });
    const counts = { viewCount: 12_480, commentCount: 512, reactionCount: 1_096 };
    await addViews(server, (await add(HARD_TEXT.longTitle, counts)).id);
    await add(HARD_TEXT.cjk, { viewCount: 18 });
    await add(HARD_TEXT.rightToLeft);

    await stage.signIn(owner);
    await stage.breakFunctions();
    await stage.tap('Stats');
    await stage.see('Retry');
    await stage.shoot('stats-error');
    await stage.mend();
    await stage.tap('Retry');
    await stage.see('Last 30 days');
    await stage.shoot('stats');
    await stage.tap(HARD_TEXT.longTitle);
    await stage.see('12,516 views');
    await stage.shoot('stats-of-a-recording');
  },
};
