import { outlineOf } from '@showfinch/functions/src/insights/text/outline';
import { updateSearchEntry } from '@showfinch/functions/src/search/search-index';
import { aRecording } from '../../testing/builders';
import { aTeamVideo, giveInsights } from '../../testing/team-video';
import { THREE_TOPICS } from '../../testing/three-topics';
import { aTranscript } from '../../testing/transcript';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

const transcript = aTranscript(THREE_TOPICS.flat());
const FIELD = 'Titles and spoken words';

export const scenes: Scenes = {
  async insights(stage) {
    const { member, recording } = await aTeamVideo({
      insightsState: 'pending',
      masterReady: false,
    });
    await stage.signIn(member);
    await stage.openLink(`${recording.shareUrl}?t=44`);
    await stage.tap('Pause');
    await stage.tap('Summary');
    await stage.shoot('insights-pending');

    await giveInsights(recording.id, { transcript, ...outlineOf(transcript) });
    await stage.see(/^Key sentences/);
    await stage.shoot('insights-summary');
    await stage.tap('Chapters');
    await stage.shoot('insights-chapters');
    await stage.tap('Turn captions on');
    await stage.tap('Transcript');
    await stage.shoot('insights-transcript');
  },

  async longTranscript(stage) {
    const { member, recording } = await aTeamVideo();
    const lines = Array.from({ length: 1800 }, (_, line) => ({
      startMs: line * 30,
      endMs: (line + 1) * 30,
      text: `This is line ${line}.`,
    }));
    await giveInsights(recording.id, { transcript: lines });
    await stage.signIn(member);
    await stage.openLink(`${recording.shareUrl}?t=44`);
    await stage.tap('Pause');
    await stage.tap('Transcript');
    await stage.shoot('insights-long-transcript');
  },

  async nothingSaid(stage) {
    const { member, recording } = await aTeamVideo({ insightsState: 'ready' });
    await stage.signIn(member);
    await stage.openLink(recording.shareUrl);
    await stage.tap('Transcript');
    await stage.shoot('insights-empty');
  },

  async search(stage) {
    const { server } = stage;
    const { owner, member, orgId, spaceId, recording } = await aTeamVideo({
      title: HARD_TEXT.longTitle,
    });
    await giveInsights(recording.id, { transcript });
    await updateSearchEntry(server.db, recording.id);
    for (const title of [`${HARD_TEXT.cjk} Office`, `${HARD_TEXT.rightToLeft} Office`]) {
      const { id } = await aRecording(server, owner, { orgId, spaceId, title, thumbnailKey: null });
      await updateSearchEntry(server.db, id);
    }

    await stage.signIn(member);
    await stage.tap('General');
    await stage.tap('Search');
    await stage.type(FIELD, 'office');
    await stage.see('3 results');
    await stage.shoot('search');

    await stage.type(FIELD, 'parrots');
    await stage.see('No matches');
    await stage.shoot('search-empty');

    await stage.breakFunctions();
    await stage.type(FIELD, 'hiring');
    await stage.see('Retry');
    await stage.shoot('search-error');

    await stage.stall('functions');
    await stage.type(FIELD, 'checkout');
    await stage.shoot('search-loading');
    await stage.goOffline();
    await stage.shoot('search-offline');
  },
};
