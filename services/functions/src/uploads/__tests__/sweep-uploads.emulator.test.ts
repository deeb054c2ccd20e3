import { aCompletedUpload, aNewUpload } from '../../../../../dev/testing/pipeline';
import { countFrom, makeVideo } from '../../../../../dev/testing/video';
import { MAX_RESTARTS, sweepUploads } from '../sweep-uploads';

const sweepAfter = (hours, { server }) => sweepUploads(server, Date.now() + hours * 3_600_000);

/** A six-second take whose last third never arrived, a day later. */
async function anAbandonedTake({ fragmented = true } = {}) {
  const file = await makeVideo({ seconds: 6, sound: false, fragmented, output: ['-bf', 0] });
  const upload = await aNewUpload({ kind: 'camera', file });
  await upload.send(upload.parts.slice(0, 2));
  await sweepAfter(25, upload);
  await upload.runAllTasks();
  return upload;
}

async function deliverTheRest(upload) {
  await upload.send(upload.parts.slice(2));
  await upload.complete();
  await upload.runAllTasks();
}

describe('a silent phone', () => {
  test('is given a day', async () => {
    const upload = await aNewUpload({ kind: 'camera' });
    await sweepAfter(23, upload);
    expect(await upload.open()).toMatchObject({ status: 'recording' });
  });

  test('has what arrived published as partial', async () => {
    const upload = await anAbandonedTake();
    expect(await upload.open()).toMatchObject({ status: 'ready', partial: true });
    expect((await upload.playedCounters()).slice(0, 90)).toEqual(countFrom(0, 90));
  });

  test('has its take marked failed when nothing that arrived can play', async () => {
    const upload = await anAbandonedTake({ fragmented: false });
    expect(await upload.open()).toMatchObject({
      status: 'failed',
      failureReason: 'uploadAbandoned',
    });
  });
});

describe('a phone that returns', () => {
  test('delivers the whole of a partial take as a new version', async () => {
    const upload = await anAbandonedTake();

    await deliverTheRest(upload);

    expect(await upload.open()).toMatchObject({ version: 2, partial: false });
    expect(await upload.playedCounters()).toEqual(countFrom(0, 180));
    expect(await upload.leftovers()).toEqual([]);
  });

  test('delivers a take that was marked failed', async () => {
    const upload = await anAbandonedTake({ fragmented: false });
    await deliverTheRest(upload);
    expect(await upload.playedCounters()).toEqual(countFrom(0, 180));
  });

  test('does not bring back what was cut from the partial take', async () => {
    const upload = await anAbandonedTake();
    await upload.saveEdit([{ startMs: 1000, endMs: (await upload.open()).durationMs }]);
    await upload.runAllTasks();

    await deliverTheRest(upload);

    expect(await upload.playedCounters()).toEqual(countFrom(30, 180));
  });
});

describe('an upload whose task was lost', () => {
  test('is started again', async () => {
    const upload = await aCompletedUpload();
    upload.server.tasks.queued.pop();

    await sweepAfter(1, upload);
    await upload.runNextTask();

    expect(await upload.open()).toMatchObject({ status: 'ready' });
  });

  test('fails in the end if its tasks keep being lost', async () => {
    const upload = await aCompletedUpload();
    for (const hour of countFrom(1, MAX_RESTARTS + 2)) await sweepAfter(hour, upload);
    expect(await upload.open()).toMatchObject({
      status: 'failed',
      failureReason: 'processingFailed',
    });
  });
});
