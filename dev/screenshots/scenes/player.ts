import { seedDemo } from '../../seed/seed';
import { aComment } from '../../testing/activity';
import { call } from '../../testing/api';
import { aTeamVideo } from '../../testing/team-video';
import { aUser } from '../../testing/users';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async demo(stage) {
    const { people, recordings } = await seedDemo(stage.server);
    await stage.signIn(people.theo);
    await stage.openLink(`${recordings['Weekly team update']?.shareUrl}?t=12`);
    await stage.tap('Turn captions on');
    await stage.tap('Pause');
    await stage.shoot('player');

    await stage.tap('Transcript');
    await stage.shoot('player-transcript');
    await stage.tap('Full screen');
    await stage.shoot('player-full-screen');
    await stage.tap('Exit full screen');
    await stage.page.evaluate(() =>
      window.preview.ports.cast.devices.push({ id: 'tv', name: 'Meeting room TV' }),
    );
    await stage.tap('Play on a TV');
    await stage.tap('Meeting room TV');
    await stage.shoot('player-casting');
    await stage.page.evaluate(() => window.preview.ports.cast.disconnect());
    await stage.tap('Back');

    await stage.openLink(`${recordings['New onboarding flow']?.shareUrl}?t=11`);
    await stage.see('Someone reacted with ❤️');
    await stage.tap('Pause');
    await stage.shoot('player-portrait');
    await stage.tap('Details');
    await stage.shoot('player-details');
  },

  async hardText(stage) {
    const { server } = stage;
    const { owner, member, recording } = await aTeamVideo({
      title: HARD_TEXT.longTitle,
      ownerName: HARD_TEXT.longName,
      viewCount: 12_480,
    });
    const root = await aComment(server, recording.id, owner, {
      authorName: HARD_TEXT.longName,
      body: HARD_TEXT.cjk,
    });
    await aComment(server, recording.id, member, {
      parentId: root.id,
      body: HARD_TEXT.rightToLeft,
    });
    await stage.signIn(member);
    await stage.openLink(recording.shareUrl);
    await stage.tap('Pause');
    await stage.tap(`Reply to ${HARD_TEXT.longName}`);
    await stage.type(/^Replying to/, HARD_TEXT.longTitle);
    await stage.shoot('player-hard-text');

    await stage.goOffline();
    await stage.tap('Send');
    await stage.see(/can’t reach its server/);
    await stage.shoot('player-offline');
    await stage.tap('Play on a TV');
    await stage.shoot('player-no-devices');
  },

  async broken(stage) {
    const { member, recording } = await aTeamVideo({ insightsState: 'ready', partial: true });
    await stage.page.route('**/playback.mp4*', (route) => route.abort());
    await stage.signIn(member);
    await stage.openLink(recording.shareUrl);
    await stage.see('This stopped loading');
    await stage.shoot('player-error');
    await stage.tap(/^Playback speed/);
    await stage.shoot('player-speed');
  },

  async guest(stage) {
    const { owner, recording } = await aTeamVideo({ status: 'processing', playbackKey: null });
    await call('setSharing', { recordingId: recording.id, password: 'abcd' }, owner);
    await stage.signIn(await aUser(stage.server));
    await stage.openLink(recording.shareUrl);
    await stage.type('Password', 'abce');
    await stage.tap('Watch');
    await stage.see('That password is wrong.');
    await stage.shoot('player-password');

    await stage.type('Password', 'abcd');
    await stage.tap('Watch');
    await stage.see('Getting it ready');
    await stage.shoot('player-processing');

    await stage.openLink((await aTeamVideo({ visibility: 'private' })).recording.shareUrl);
    await stage.see('This recording is private');
    await stage.shoot('player-private');

    await stage.stall('functions');
    await stage.openLink('showfinch://s/nosuchlink');
    await stage.shoot('player-loading');
  },
};
