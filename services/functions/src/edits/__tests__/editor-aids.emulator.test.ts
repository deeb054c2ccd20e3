import { refusalOf } from '../../../../../dev/testing/api';
import { aCompletedUpload, aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { apiInProcess } from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { countFrom, makeVideo } from '../../../../../dev/testing/video';
import { download, readImageCounter } from '../../../../../dev/testing/video-checks';

const requestFor = ({ ticket }, baseVersion) => ({ recordingId: ticket.recordingId, baseVersion });

async function filmstripCounters(upload, version) {
  const strip = await upload.api('getFilmstrip', requestFor(upload, version));
  const { columns, frameWidth: width, frameHeight: height } = strip;
  const image = await download(strip.url);
  const counters = countFrom(0, strip.frameCount).map((index) =>
    readImageCounter(image, {
      left: (index % columns) * width,
      top: Math.floor(index / columns) * height,
      width,
      height,
    }),
  );
  return Promise.all(counters);
}

describe('a video that is silent from 4 to 7 s, with its first 2 s trimmed off', () => {
  let upload;
  beforeAll(async () => {
    const sound = "sine=sample_rate=48000,volume=0:enable='between(t,4,7)'";
    upload = await aProcessedUpload({ file: await makeVideo({ seconds: 14, sound }) });
    await upload.saveEdit([{ startMs: 2000, endMs: 14_000 }]);
    await upload.runAllTasks();
  });

  test('has a filmstrip of one frame for each second that it kept', async () => {
    expect(await filmstripCounters(upload, 2)).toEqual(
      countFrom(2, 14).map((second) => 30 * second),
    );
  });

  test("has one silence, padded and in the version's own time", async () => {
    const { silences } = await upload.api('findSilences', requestFor(upload, 2));
    expect(silences).toEqual([
      { startMs: expect.closeTo(2250, -2), endMs: expect.closeTo(4750, -2) },
    ]);
  });

  test.each(['getFilmstrip', 'findSilences', 'restoreOriginal'])(
    'refuses %s to anyone but its owner',
    async (name) => {
      const stranger = apiInProcess(upload.server, await aUser(upload.server));
      expect(await refusalOf(stranger(name, requestFor(upload, 2)))).toBe('notOwner');
    },
  );
});

describe('a video with no sound and no master yet', () => {
  let upload;
  beforeAll(async () => {
    upload = await aCompletedUpload({ file: await makeVideo({ seconds: 6, sound: false }) });
    await upload.runNextTask();
  });

  test("has a filmstrip of the quick copy's keyframes", async () => {
    expect(await filmstripCounters(upload, 1)).toEqual([0, 0, 60, 60, 120, 120]);
  });

  test('has no silences to remove', async () => {
    expect(await upload.api('findSilences', requestFor(upload, 1))).toEqual({ silences: [] });
  });
});
