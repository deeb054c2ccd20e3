import { seedDemo } from '../../seed/seed';
import { aTeamVideo } from '../../testing/team-video';
import { apiOverHttp, uploadFile } from '../../testing/uploads';
import { aUser } from '../../testing/users';
import { makeMedia } from '../../testing/video';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async demo(stage) {
    const { people, recordings } = await seedDemo(stage.server);
    await stage.signIn(people.sam);
    await stage.openLink(`showfinch://recording/${recordings['Weekly team update']?.recordingId}`);
    await stage.see('Position');
    await stage.shoot('detail');
    await stage.tap('Delete');
    await stage.shoot('detail-delete');
  },

  async notLoaded(stage) {
    const { owner, recording } = await aTeamVideo({ title: HARD_TEXT.longTitle });
    await stage.signIn(owner);
    await stage.stall('functions');
    await stage.tap(recording.title);
    await stage.shoot('detail-loading');
  },

  async uploading(stage) {
    await stage.signIn(await aUser(stage.server));
    await stage.tap('Record');
    await stage.tap('Camera');
    await stage.tap('Start');
    await stage.see('0:08');
    await stage.goOffline();
    await stage.see('0:11');
    await stage.tap('Stop');
    await stage.see('Upload progress');
    await stage.shoot('detail-uploading-offline');
  },

  async failedAndPhoto(stage) {
    const { owner, recording } = await aTeamVideo({
      title: HARD_TEXT.cjk,
      status: 'failed',
      failureReason: 'soundOnly',
      playbackKey: null,
    });
    await stage.signIn(owner);
    await stage.openLink(`showfinch://recording/${recording.id}`);
    await stage.see('Failed');
    await stage.shoot('detail-failed');

    const file = await makeMedia('jpg', [
      '-f',
      'lavfi',
      '-i',
      'mandelbrot=size=600x800',
      '-frames:v',
      '1',
    ]);
    const photo = await uploadFile(apiOverHttp(owner), file, {
      kind: 'importPhoto',
      title: HARD_TEXT.rightToLeft,
    });
    await stage.openLink(`showfinch://recording/${photo.recordingId}`);
    await stage.see('Save or send the photo');
    await stage.shoot('detail-photo');
  },
};
