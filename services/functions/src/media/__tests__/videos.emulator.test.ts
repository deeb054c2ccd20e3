import { readFile } from 'node:fs/promises';
import { aCompletedUpload, aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { countFrom, makeMedia, makeVideo, readCounters } from '../../../../../dev/testing/video';
import { download, readImageCounter, statusOf } from '../../../../../dev/testing/video-checks';
import { sweepRetiredFiles } from '../retired-files';

describe('an H.264 import with a location in its tags and inside its picture', () => {
  const LOCATION = '+51.4769-000.0005/';
  let upload;
  let quick;
  let master;

  beforeAll(async () => {
    const output = [
      ['-metadata', `location=${LOCATION}`, '-metadata', `comment=${LOCATION}`],
      ['-bsf:v', `h264_metadata=sei_user_data=${'0'.repeat(32)}+${LOCATION}`],
    ];
    const file = await makeVideo({ container: 'mov', output });
    upload = await aCompletedUpload({ file });
    await upload.runNextTask();
    quick = await upload.open();
    await upload.runAllTasks();
    master = await upload.open();
  });

  test('is ready, with its length and shape, before it is encoded', () => {
    expect(quick).toMatchObject({
      status: 'ready',
      masterReady: false,
      durationMs: 2000,
      aspect: 'landscape',
    });
  });

  test('keeps its version and length when the master takes over', () => {
    expect(master).toMatchObject({
      masterReady: true,
      version: 1,
      durationMs: 2000,
    });
  });

  test('has every frame in order in its master', async () => {
    expect(await readCounters(master.playbackUrl)).toEqual(countFrom(0, 60));
  });

  test('lets a viewer of the quick copy watch to the end', async () => {
    expect(await readCounters(quick.playbackUrl)).toEqual(countFrom(0, 60));
  });

  test('is served with its index first', async () => {
    for (const { playbackUrl } of [quick, master]) {
      const file = await download(playbackUrl);
      expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
    }
  });

  test('is served with no location', async () => {
    for (const url of [quick.playbackUrl, master.playbackUrl, master.thumbnailUrl]) {
      expect((await download(url)).toString('latin1')).not.toMatch(/51\.4769|loci/);
    }
  });

  test('has the frame one second in as its thumbnail', async () => {
    expect(await readImageCounter(await download(master.thumbnailUrl))).toBe(30);
  });
});

test('once its URLs have run out, the quick copy is deleted and only the results are left', async () => {
  const upload = await aProcessedUpload();
  await sweepRetiredFiles(upload.server, Date.now() + 2 * 3_600_000);
  expect(await upload.leftovers()).toEqual([]);
});

test("turning a recording private ends its quick copy's URL too", async () => {
  const upload = await aCompletedUpload();
  await upload.runNextTask();
  const quick = await upload.open();
  await upload.runAllTasks();

  await upload.api('setSharing', { recordingId: quick.recordingId, visibility: 'private' });

  expect(await statusOf(quick.playbackUrl)).toBe(404);
});

test('frames that were trimmed away in the gallery are never served', async () => {
  const file = await makeMedia('mp4', ['-ss', 0.5, '-i', await makeVideo(), '-c', 'copy']);
  const upload = await aCompletedUpload({ file });

  await upload.runNextTask();
  expect(await upload.open()).toMatchObject({ status: 'processing', playbackUrl: null });

  await upload.runAllTasks();
  expect(await upload.playedCounters()).toEqual(countFrom(15, 60));
});

test('a long master is encoded by several tasks, in any order', async () => {
  const file = await makeVideo({ seconds: 62, width: 32, height: 32, sound: false });
  const upload = await aCompletedUpload({ file });
  await upload.runNextTask();

  expect(upload.server.tasks.queued.reverse()).toHaveLength(2);
  await upload.runAllTasks();

  expect(await upload.open()).toMatchObject({ masterReady: true });
  expect(await upload.playedCounters()).toEqual(countFrom(0, 1860));
});

test.each([
  ['a fragmented MP4', { fragmented: true }],
  ['a fragmented MOV', { fragmented: true, container: 'mov' }],
  ['an MPEG-TS', { container: 'ts' }],
])('%s take cut off by a crash plays all that was flushed', async (_name, format) => {
  const whole = await readFile(await makeVideo({ ...format, seconds: 6 }));
  const file = whole.subarray(0, Math.floor(whole.length * 0.83));

  const upload = await aProcessedUpload({ kind: 'screen', file });

  expect(await upload.open()).toMatchObject({ kind: 'screen', masterReady: true, partial: false });
  expect((await upload.playedCounters()).slice(0, 120)).toEqual(countFrom(0, 120));
});

test('a screen that never changes is a video as long as its sound', async () => {
  const file = await makeVideo({ seconds: 4, filter: 'trim=end_frame=1' });
  const upload = await aProcessedUpload({ kind: 'screen', file });
  expect(await upload.playedCounters()).toEqual(Array(120).fill(0));
});
