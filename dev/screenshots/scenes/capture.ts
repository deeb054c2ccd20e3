import { MAX_VIDEO_MS } from '@showfinch/contracts';
import { aSpace, aTeam } from '../../testing/builders';
import { HARD_TEXT } from '../hard-text';
import type { Scenes, Stage } from '../stage';

async function choose(stage: Stage, choice: 'Record' | 'Import'): Promise<void> {
  await stage.tap('New recording');
  await stage.see('Your screen or camera');
  await stage.tap(choice);
}

export const scenes: Scenes = {
  async recorder(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.tap('General');
    await choose(stage, 'Record');
    await stage.shoot('recorder-screen');

    await stage.tap('Camera');
    await stage.shoot('recorder-camera');
    await stage.tap('Start');
    await stage.see('0:02');
    await stage.shoot('recorder-camera-live');
    await stage.tap('Pause');
    await stage.tap('Discard');
    await stage.shoot('recorder-discard');
    await stage.tap('Discard take');

    await stage.tap('Screen');
    await stage.tap('Start');
    await stage.see('Your screen is being recorded');
    await stage.shoot('recorder-screen-live');
    await stage.tap('Leave the recorder');
    await stage.shoot('recorder-way-back');
  },

  async recorderTroubles(stage) {
    const { owner, orgId } = await aTeam(stage.server);
    await aSpace(stage.server, orgId, HARD_TEXT.longName);
    await stage.signIn(owner);
    await stage.tap('Switch organization or space');
    await stage.tap(HARD_TEXT.longName);
    await stage.page.evaluate(() => {
      window.preview.ports.permissions.set({ camera: 'denied', microphone: 'denied' });
      window.preview.ports.files.capacityBytes = 300 * 2 ** 20;
    });
    await choose(stage, 'Record');
    await stage.goOffline();
    await stage.shoot('recorder-notices');
    await stage.tap('Camera');
    await stage.shoot('recorder-denied');

    await stage.mend();
    await stage.page.evaluate(() => {
      window.preview.ports.camera.isAvailable = false;
      window.preview.ports.permissions.set({ camera: 'granted', microphone: 'granted' });
    });
    await stage.shoot('recorder-unavailable');
  },

  async import(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await choose(stage, 'Import');
    await stage.shoot('import');

    const files = [
      { name: `${HARD_TEXT.longTitle}.mov`, bytes: new Uint8Array(), durationMs: MAX_VIDEO_MS + 1 },
      { name: `${HARD_TEXT.cjk}.mp4`, bytes: null },
    ];
    await stage.page.evaluate((chosen) => window.preview.ports.pickers.offer(chosen), files);
    await stage.goOffline();
    await stage.tap('Photo library');
    await stage.see('Not imported');
    await stage.shoot('import-refused');
  },
};
