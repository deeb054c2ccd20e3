import { aCompletedUpload, aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { countFrom, makeVideo } from '../../../../../dev/testing/video';
import { download, readImageCounter, statusOf } from '../../../../../dev/testing/video-checks';
import { insightsOf, recordings } from '../../core/collections';
import { recordingPrefix } from '../../storage/object-store';
import { MAX_RESTARTS, sweepUploads } from '../../uploads/sweep-uploads';
import { sweepEdits } from '../sweep-edits';

const range = (startMs, endMs) => ({ startMs, endMs });
const hoursFromNow = (hours) => Date.now() + hours * 3_600_000;
const silentVideo = async () => ({ file: await makeVideo({ seconds: 6, sound: false }) });

async function edit(upload, segments, baseVersion) {
  await upload.saveEdit(segments, baseVersion);
  await upload.runAllTasks();
}

async function addInsights({ server, ticket: { recordingId } }) {
  const captionsKey = `${recordingPrefix(recordingId)}captions.vtt`;
  const transcript = [{ ...range(0, 1000), text: 'Off the record' }];
  await server.objects.putFile(captionsKey, __filename, 'text/vtt');
  await insightsOf(server.db, recordingId).set({
    version: 1,
    transcript,
    summary: null,
    chapters: [],
  });
  await recordings(server.db).doc(recordingId).update({ captionsKey, insightsState: 'ready' });
}

describe('a trim', () => {
  let upload;
  let quick;
  let original;
  let whileQueued;
  let edited;

  beforeAll(async () => {
    upload = await aCompletedUpload({ file: await makeVideo({ seconds: 6 }) });
    await upload.runNextTask();
    quick = await upload.open();
    await upload.runAllTasks();
    await addInsights(upload);
    original = await upload.open();
    await upload.api('getFilmstrip', { recordingId: original.recordingId, baseVersion: 1 });
    await upload.saveEdit([range(1500, 4500)]);
    whileQueued = await upload.playedCounters();
    await upload.runAllTasks();
    edited = await upload.open();
  });

  test('leaves the old version playing until it is ready', () => {
    expect(whileQueued).toEqual(countFrom(0, 180));
  });

  test('plays on the same link as version 2', async () => {
    expect(edited).toMatchObject({ version: 2, durationMs: 3000, shareUrl: original.shareUrl });
    expect(await upload.playedCounters()).toEqual(countFrom(45, 135));
  });

  test('has a thumbnail from what it kept', async () => {
    expect(await readImageCounter(await download(edited.thumbnailUrl))).toBe(75);
  });

  test("ends every earlier URL, the quick copy's included", async () => {
    const urls = [
      quick.playbackUrl,
      quick.thumbnailUrl,
      original.playbackUrl,
      original.thumbnailUrl,
      original.captionsUrl,
    ];
    expect(await Promise.all(urls.map(statusOf))).toEqual(Array(5).fill(404));
  });

  test('withdraws the old transcript and captions', () => {
    expect(edited).toMatchObject({ insightsState: 'pending', insights: null, captionsUrl: null });
  });

  test('leaves nothing else in the store', async () => {
    expect(await upload.leftovers()).toEqual([]);
  });
});

test('an edit of an edit is cut from the master, at the frames that were on screen', async () => {
  const upload = await aProcessedUpload(await silentVideo());
  await edit(upload, [range(500, 2000), range(3100, 6000)], 1);

  await edit(upload, [range(1000, 2500)], 2);

  expect(await upload.playedCounters()).toEqual([...countFrom(45, 60), ...countFrom(93, 123)]);
  expect((await upload.recording()).keptRanges).toEqual([range(1500, 2000), range(3100, 4100)]);
});

test('restoring the original makes it a new version', async () => {
  const upload = await aProcessedUpload(await silentVideo());
  await edit(upload, [range(1000, 2000)], 1);

  await upload.api('restoreOriginal', { recordingId: upload.ticket.recordingId, baseVersion: 2 });
  await upload.runAllTasks();

  expect(await upload.recording()).toMatchObject({
    version: 3,
    durationMs: 6000,
    keptRanges: null,
  });
  expect(await upload.playedCounters()).toEqual(countFrom(0, 180));
});

test('an edit saved before the master exists waits for it', async () => {
  const upload = await aCompletedUpload(await silentVideo());
  await upload.runNextTask();
  await upload.saveEdit([range(1000, 6000)]);

  upload.server.tasks.queued.reverse();
  await upload.runAllTasks();

  expect(await upload.playedCounters()).toEqual(countFrom(30, 180));
});

test('the sweep spares an edit whose master is still on its way', async () => {
  const upload = await aCompletedUpload(await silentVideo());
  await upload.runNextTask();
  await upload.saveEdit([range(1000, 6000)]);

  await sweepEdits(upload.server, hoursFromNow(1));

  expect(await upload.recording()).toMatchObject({ editState: 'queued' });
});

test('an edit fails at once when its master has been given up on', async () => {
  const upload = await aCompletedUpload(await silentVideo());
  await upload.runNextTask();
  for (const hours of countFrom(1, MAX_RESTARTS + 2))
    await sweepUploads(upload.server, hoursFromNow(hours));
  upload.server.tasks.queued.length = 0;

  await edit(upload, [range(1000, 6000)], 1);

  expect(await upload.recording()).toMatchObject({ editState: 'failed', status: 'ready' });
});
