import { seedDemo } from '../../seed/seed';
import { aTeamVideo } from '../../testing/team-video';
import { makeMedia } from '../../testing/video';
import type { Scenes, Stage } from '../stage';

async function openEditor(stage: Stage, recordingId: string | undefined): Promise<void> {
  await stage.openLink(`showfinch://recording/${recordingId}`);
  await Promise.all([stage.page.waitForResponse(/filmstrip.*jpg/), stage.tap('Edit')]);
}

async function drag({ page }: Stage, handle: string, byX: number): Promise<void> {
  const slider = page.getByRole('slider', { name: handle });
  await slider.hover();
  const { x = 0, y = 0, width = 0 } = (await slider.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + byX, y, { steps: 8 });
  await page.mouse.up();
}

export const scenes: Scenes = {
  async demo(stage) {
    const { people, recordings } = await seedDemo(stage.server);
    await stage.signIn(people.sam);
    await openEditor(stage, recordings['Weekly team update']?.recordingId);
    await drag(stage, 'Trim start', 30);
    await drag(stage, 'Trim end', -40);
    await stage.tap('Cut by transcript');
    await stage.page.getByRole('checkbox').nth(5).click();
    await stage.page.getByRole('checkbox').nth(6).click();
    await stage.shoot('editor-transcript');
    await stage.tap('Cut by transcript');
    await stage.shoot('editor');

    await stage.breakFunctions();
    await stage.tap('Zoom in');
    await stage.tap(/^Kept/);
    await stage.tap('Save');
    await stage.see(/Something went wrong/);
    await stage.shoot('editor-error');
    await stage.tap('Back');
    await stage.shoot('editor-discard');
  },

  async notLoaded(stage) {
    const { owner, recording } = await aTeamVideo();
    await stage.signIn(owner);
    await stage.tap(recording.title);
    await stage.see('Position');
    await stage.stall('functions');
    await stage.tap('Edit');
    await stage.shoot('editor-loading');
    await stage.goOffline();
    await stage.tap('Remove silences');
    await stage.shoot('editor-offline');
  },

  async halfAnHour(stage) {
    const durationMs = 1_800_000;
    const { owner, recording } = await aTeamVideo({
      keptRanges: [{ startMs: 0, endMs: durationMs }],
    });
    const video = await makeMedia('mp4', [
      '-f',
      'lavfi',
      '-i',
      'testsrc2=size=160x90:rate=1:duration=1800',
      '-g',
      '1',
      '-preset',
      'ultrafast',
    ]);
    await stage.server.objects.putFile(recording.playbackKey ?? '', video, 'video/mp4');
    await stage.server.db.doc(`recordings/${recording.id}`).update({ durationMs });
    await stage.signIn(owner);
    await openEditor(stage, recording.id);
    await drag(stage, 'Trim end', -100);
    await stage.shoot('editor-half-hour');
    for (let step = 0; step < 5; step++) await stage.tap('Zoom in');
    await stage.shoot('editor-half-hour-zoomed');
  },
};
