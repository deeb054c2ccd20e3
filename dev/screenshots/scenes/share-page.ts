import { join } from 'node:path';
import { call } from '../../testing/api';
import { enterPassword } from '../../testing/share-link';
import { addInsights, aStoredRecording } from '../../testing/stored-recording';
import { THREE_TOPICS } from '../../testing/three-topics';
import { aTranscript } from '../../testing/transcript';
import { aUser } from '../../testing/users';
import { HARD_TEXT } from '../hard-text';
import { SCREENSHOTS } from '../sizes';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async playing(stage) {
    const { page, server } = stage;
    const fields = { title: 'Weekly update', durationMs: 20_000, viewCount: 12 };
    const { id, shareUrl } = await aStoredRecording(server, await aUser(server), fields);
    await addInsights(server, id, {
      transcript: aTranscript(THREE_TOPICS.flat(), 1000),
      summary: THREE_TOPICS.map(([opening]) => opening).join(' '),
      chapters: [
        { startMs: 0, title: 'Checkout redesign' },
        { startMs: 8000, title: HARD_TEXT.longName },
      ],
    });
    await page.goto(`${shareUrl}?t=2.5`);
    await stage.shoot('share-page-summary');

    await stage.tap('Captions');
    await stage.tap('Transcript');
    await stage.shoot('share-page-transcript');
    await page.setViewportSize({ width: 1360, height: 820 });
    await page.screenshot({ path: join(SCREENSHOTS, 'share-page-desktop.png'), scale: 'css' });
  },

  async otherStates(stage) {
    const { page, server } = stage;
    const owner = await aUser(server, { displayName: HARD_TEXT.longName });
    const states = {
      partial: { title: HARD_TEXT.longTitle, aspect: 'portrait', partial: true },
      photo: { kind: 'importPhoto' },
      processing: { title: HARD_TEXT.cjk, status: 'processing' },
      failed: { title: HARD_TEXT.rightToLeft, status: 'failed', failureReason: 'damagedFile' },
    } as const;
    for (const [name, fields] of Object.entries(states)) {
      await page.goto((await aStoredRecording(server, owner, fields)).shareUrl);
      await stage.shoot(`share-page-${name}`);
    }
  },

  async refused(stage) {
    const { page, server } = stage;
    const owner = await aUser(server);
    const { id: recordingId, shareUrl } = await aStoredRecording(server, owner, {
      visibility: 'private',
    });
    await page.goto(shareUrl);
    await stage.shoot('share-page-private');

    await call('setSharing', { recordingId, password: 'abcd' }, owner);
    await page.reload();
    await enterPassword(page, 'wrong');
    await stage.shoot('share-page-password');

    await page.goto(`${server.settings.shareOrigin}/s/0123456789`);
    await stage.shoot('share-page-not-found');
  },
};
