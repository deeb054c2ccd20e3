import { aCompletedUpload, aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { addInsights } from '../../../../../dev/testing/stored-recording';
import { aTranscript } from '../../../../../dev/testing/transcript';
import { countFrom } from '../../../../../dev/testing/video';
import { statusOf } from '../../../../../dev/testing/video-checks';

const turnPrivate = ({ api, ticket: { recordingId } }) =>
  api('setSharing', { recordingId, visibility: 'private' });

async function awaitingMaster() {
  const upload = await aCompletedUpload();
  await upload.runNextTask();
  return upload;
}

async function awaitingEdit() {
  const upload = await aProcessedUpload();
  await upload.saveEdit([{ startMs: 500, endMs: 2000 }]);
  return upload;
}

function afterNextCopy({ objects }, act) {
  const copy = objects.copy.bind(objects);
  jest.spyOn(objects, 'copy').mockImplementationOnce((...keys) => copy(...keys).then(act));
}

describe.each([
  ['the master', awaitingMaster, countFrom(0, 60)],
  ['an edit', awaitingEdit, countFrom(15, 60)],
])('when %s is published while the recording turns private', (_, anUpload, counters) => {
  let upload, whilePublic;

  beforeAll(async () => {
    upload = await anUpload();
    whilePublic = await upload.open();
    afterNextCopy(upload.server, () => upload.runAllTasks());
    await turnPrivate(upload);
  });

  test('the URLs already handed out end', async () => {
    const { playbackUrl, thumbnailUrl } = whilePublic;
    expect([await statusOf(playbackUrl), await statusOf(thumbnailUrl)]).toEqual([404, 404]);
  });

  test('its owner plays what was published', async () => {
    expect(await upload.playedCounters()).toEqual(counters);
  });

  test('no copy of the earlier file is left', async () => {
    expect(await upload.leftovers()).toEqual([]);
  });
});

test('turning private ends the URL of a quick copy that the master has replaced', async () => {
  const upload = await awaitingMaster();
  const { playbackUrl } = await upload.open();
  await upload.runAllTasks();

  await turnPrivate(upload);

  expect(await statusOf(playbackUrl)).toBe(404);
});

test('turning private ends the URL of the captions', async () => {
  const upload = await aProcessedUpload();
  await addInsights(upload.server, upload.ticket.recordingId, { transcript: aTranscript(['Hi.']) });
  const { captionsUrl } = await upload.open();

  await turnPrivate(upload);

  expect(await statusOf(captionsUrl)).toBe(404);
});
