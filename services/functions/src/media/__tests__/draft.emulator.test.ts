import { aCompletedUpload } from '../../../../../dev/testing/pipeline';
import { countFrom, makeVideo, readCounters } from '../../../../../dev/testing/video';
import { readTracks } from '../video/tracks';

describe('a short 1080p HEVC import', () => {
  let draft;
  let master;

  beforeAll(async () => {
    const output = ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=error'];
    const file = await makeVideo({ seconds: 1, width: 1080, height: 1920, output });
    const upload = await aCompletedUpload({ file });
    await upload.runNextTask();
    draft = await upload.open();
    await upload.runAllTasks();
    master = await upload.open();
  });

  test('is ready before its master is', () => {
    expect(draft).toMatchObject({ status: 'ready', masterReady: false, durationMs: 1000 });
  });

  test('first plays as 720p H.264 with its sound', async () => {
    expect(await readTracks(draft.playbackUrl)).toMatchObject([
      { codec_name: 'h264', width: 720, height: 1280 },
      { codec_name: 'aac' },
    ]);
  });

  test('has every frame in order in its draft', async () => {
    expect(await readCounters(draft.playbackUrl)).toEqual(countFrom(0, 30));
  });

  test('then plays at its full size', async () => {
    const [picture] = await readTracks(master.playbackUrl);
    expect(picture).toMatchObject({ width: 1080, height: 1920 });
  });
});
