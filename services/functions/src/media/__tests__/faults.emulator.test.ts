import childProcess from 'node:child_process';
import { aCompletedUpload, aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { runTask } from '../../../../../dev/testing/server';
import { documentsMentioning } from '../../../../../dev/testing/traces';
import { countFrom, makeVideo } from '../../../../../dev/testing/video';
import { sweepUploads } from '../../uploads/sweep-uploads';
import { sweepRetiredFiles } from '../retired-files';

const inTwoHours = () => Date.now() + 2 * 3_600_000;
const silent = async (options) => ({ file: await makeVideo({ sound: false, ...options }) });

async function awaitingQuickCopy(options) {
  return aCompletedUpload(await silent(options));
}

async function awaitingMaster(options) {
  const upload = await awaitingQuickCopy(options);
  await upload.runNextTask();
  return upload;
}

async function awaitingEdit() {
  const upload = await aProcessedUpload(await silent());
  await upload.saveEdit([{ startMs: 500, endMs: 2000 }]);
  return upload;
}

const STAGES = [
  ['the quick copy', awaitingQuickCopy, { version: 1, counters: countFrom(0, 60) }],
  ['the master', awaitingMaster, { version: 1, counters: countFrom(0, 60) }],
  ['an edit', awaitingEdit, { version: 2, counters: countFrom(15, 60) }],
];

/** What a viewer gets, and what else the store holds, once all the work is done. */
async function outcomeOf(upload) {
  await upload.runAllTasks();
  await sweepRetiredFiles(upload.server, inTwoHours());
  const { version, masterReady } = await upload.open();
  return {
    version,
    masterReady,
    counters: await upload.playedCounters(),
    leftovers: await upload.leftovers(),
  };
}

function killNextFfmpeg() {
  const { spawn } = childProcess;
  const spy = jest.spyOn(childProcess, 'spawn').mockImplementation((program, ...rest) => {
    const child = spawn(program, ...rest);
    if (program === 'ffmpeg') {
      spy.mockRestore();
      child.kill('SIGKILL');
    }
    return child;
  });
}

function beforeNextPut({ objects }, act) {
  const putFile = objects.putFile.bind(objects);
  jest.spyOn(objects, 'putFile').mockImplementationOnce(async (...file) => {
    await act();
    await putFile(...file);
  });
}

async function failForGood(upload) {
  killNextFfmpeg();
  await expect(upload.runNextTask({ isLast: true })).rejects.toThrow('ffmpeg was killed');
}

describe.each(STAGES)('during %s', (_stage, anUpload, result) => {
  const unharmed = { ...result, masterReady: true, leftovers: [] };

  test('nothing is lost when ffmpeg is killed', async () => {
    const upload = await anUpload();
    killNextFfmpeg();
    await expect(upload.runNextTask()).rejects.toThrow('ffmpeg was killed');
    expect(await outcomeOf(upload)).toEqual(unharmed);
  });

  test('nothing is lost when the store fails and then recovers', async () => {
    const upload = await anUpload();
    beforeNextPut(upload.server, () => Promise.reject(new Error('Store down')));
    await expect(upload.runNextTask()).rejects.toThrow('Store down');
    expect(await outcomeOf(upload)).toEqual(unharmed);
  });

  test('nothing is doubled when the task is delivered twice at once', async () => {
    const upload = await anUpload();
    const task = upload.server.tasks.queued.shift();
    await Promise.all([runTask(upload.server, task), runTask(upload.server, task)]);
    expect(await outcomeOf(upload)).toEqual(unharmed);
  });

  test('nothing is left or comes back when the recording is deleted', async () => {
    const upload = await anUpload();
    const { recordingId } = upload.ticket;
    beforeNextPut(upload.server, () => upload.api('deleteRecording', { recordingId }));

    await upload.runAllTasks();

    const tombstone = `deletedRecordings/${recordingId}`;
    expect(await documentsMentioning(upload.server, [recordingId])).toEqual([tombstone]);
    expect(await upload.leftovers()).toEqual([]);
  });
});

test('nothing is left or comes back when the account is deleted during a task', async () => {
  const upload = await awaitingMaster();
  const { ownerId } = await upload.recording();
  beforeNextPut(upload.server, () => upload.api('deleteAccount', null));

  await upload.runAllTasks();

  expect(await documentsMentioning(upload.server, [ownerId, 'recordings/'])).toEqual([]);
  expect(await upload.leftovers()).toEqual([]);
});

test('the old version is deleted even if the store fails just after an edit', async () => {
  const upload = await awaitingEdit();
  const remove = jest
    .spyOn(upload.server.objects, 'remove')
    .mockRejectedValue(new Error('Store down'));
  await expect(upload.runNextTask()).rejects.toThrow('Store down');
  remove.mockRestore();

  await upload.runAllTasks();

  expect(await upload.leftovers()).toEqual([]);
});

describe('when the last attempt fails too', () => {
  test('an upload shows as failed', async () => {
    const upload = await awaitingQuickCopy();
    await failForGood(upload);
    expect(await upload.open()).toMatchObject({
      status: 'failed',
      failureReason: 'processingFailed',
    });
  });

  test('Retry finishes the upload with no part sent again', async () => {
    const upload = await awaitingMaster({ container: 'webm' });
    await failForGood(upload);

    await upload.complete();
    await upload.runAllTasks();

    expect(await upload.open()).toMatchObject({ status: 'ready', failureReason: null });
  });

  test('a quick copy plays on, and nobody waits for its transcript', async () => {
    const upload = await awaitingMaster();
    await failForGood(upload);
    expect(await upload.open()).toMatchObject({ status: 'ready', insightsState: 'failed' });
  });

  test('the sweep makes the master later', async () => {
    const upload = await awaitingMaster();
    await failForGood(upload);

    await sweepUploads(upload.server, inTwoHours());
    await upload.runAllTasks();

    expect(await upload.open()).toMatchObject({ masterReady: true, insightsState: 'pending' });
  });

  test('an edit shows as failed, and the version before it plays on', async () => {
    const upload = await awaitingEdit();
    await failForGood(upload);
    expect(await upload.recording()).toMatchObject({ editState: 'failed', version: 1 });
    expect(await upload.playedCounters()).toEqual(countFrom(0, 60));
  });
});
