import { refusalOf } from '../../../../../dev/testing/api';
import {
  aCompletedUpload,
  aNewUpload,
  aProcessedUpload,
} from '../../../../../dev/testing/pipeline';
import { put } from '../../../../../dev/testing/uploads';
import { countFrom } from '../../../../../dev/testing/video';

const garbled = (part) => ({ ...part, body: Buffer.alloc(part.bytes) });
const report = ({ api, ticket }, status) =>
  api('reportUpload', { uploadId: ticket.uploadId, status });

async function urlFor({ api, ticket }, { number, bytes }) {
  return (await api('signParts', { uploadId: ticket.uploadId, parts: [{ number, bytes }] }))
    .urls[0];
}

test('missing parts are named, and the take shows as uploading', async () => {
  const upload = await aNewUpload({ kind: 'camera' });
  await upload.send([upload.parts[1]]);

  expect(await upload.complete()).toEqual([1, 3]);
  expect(await upload.open()).toMatchObject({ status: 'uploading' });
});

test('with every part there, in any order, the take shows as processing', async () => {
  const upload = await aNewUpload({ kind: 'camera' });
  await upload.send(upload.parts.toReversed());

  expect(await upload.complete(upload.parts.toReversed())).toEqual([]);
  expect(await upload.open()).toMatchObject({ status: 'processing' });
});

test('a list that skips a part is refused', async () => {
  const upload = await aNewUpload();
  expect(await refusalOf(upload.complete(upload.parts.slice(1)))).toBe('invalidRequest');
});

test('a second, shorter list does not replace the first', async () => {
  const upload = await aCompletedUpload();
  expect(await refusalOf(upload.complete(upload.parts.slice(0, 1)))).toBe('uploadFinished');
});

test('a call whose task could not be queued succeeds when repeated', async () => {
  const upload = await aNewUpload();
  await upload.send();
  jest.spyOn(upload.server.tasks, 'enqueue').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(upload.complete()).rejects.toThrow('Unavailable');

  await upload.complete();

  expect(upload.server.tasks.queued).toMatchObject([{ functionName: 'prepareUpload' }]);
});

test('a part whose URL has expired is sent with a new one', async () => {
  const upload = await aNewUpload();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 25 * 60 * 60 * 1000);
  const expired = await urlFor(upload, upload.parts[0]).finally(() => clock.mockRestore());
  expect((await put(expired, upload.parts[0].body)).status).toBe(403);

  await upload.send();

  expect(await upload.complete()).toEqual([]);
});

describe('a part with the wrong hash', () => {
  async function anUploadWithAWrongPart() {
    const upload = await aNewUpload();
    await upload.send(upload.parts.with(1, garbled(upload.parts[1])));
    await upload.complete();
    await upload.runAllTasks();
    return upload;
  }

  test('sends the upload back for that part alone', async () => {
    const upload = await anUploadWithAWrongPart();
    expect(await upload.open()).toMatchObject({ status: 'uploading' });
    expect(await upload.complete()).toEqual([2]);
  });

  test('costs no frame once it is sent again', async () => {
    const upload = await anUploadWithAWrongPart();
    await upload.send([upload.parts[1]]);
    await upload.complete();
    await upload.runNextTask();
    expect(await upload.playedCounters()).toEqual(countFrom(0, 60));
  });
});

test('a repeated part replaces the earlier one', async () => {
  const upload = await aNewUpload();
  await upload.send([garbled(upload.parts[0]), ...upload.parts]);
  await upload.complete();
  await upload.runNextTask();
  expect(await upload.playedCounters()).toEqual(countFrom(0, 60));
});

test('a part that arrives after the file was verified changes nothing', async () => {
  const upload = await aCompletedUpload();
  const url = await urlFor(upload, upload.parts[0]);
  await upload.runNextTask();

  await put(url, garbled(upload.parts[0]).body);
  await upload.runAllTasks();

  expect(await upload.playedCounters()).toEqual(countFrom(0, 60));
});

describe('a finished upload', () => {
  let upload;
  let finished;
  beforeAll(async () => {
    upload = await aProcessedUpload();
    finished = await upload.recording();
  });

  test('is unchanged by a second completeUpload', async () => {
    expect(await upload.complete()).toEqual([]);
    await upload.runAllTasks();
    expect(await upload.recording()).toEqual(finished);
  });

  test('is unchanged by a late report of failure', async () => {
    await report(upload, 'failed');
    expect(await upload.recording()).toEqual(finished);
  });

  test('signs nothing more', async () => {
    expect(await refusalOf(upload.send())).toBe('uploadFinished');
  });
});

describe('a phone that gives up', () => {
  test('marks its recording failed', async () => {
    const upload = await aNewUpload();
    await report(upload, 'failed');
    expect(await upload.open()).toMatchObject({ status: 'failed', failureReason: 'uploadFailed' });
  });

  test('clears the failure when it retries', async () => {
    const upload = await aNewUpload();
    await report(upload, 'failed');
    await report(upload, 'uploading');
    expect(await upload.open()).toMatchObject({ status: 'uploading', failureReason: null });
  });
});
