import { aCompletedUpload, aNewUpload } from '../../../../../dev/testing/pipeline';
import { makeVideo } from '../../../../../dev/testing/video';
import { recordingPrefix } from '../../storage/object-store';
import { partKey } from '../../uploads/parts';
import { sweepOrphans } from '../sweep-orphans';

const tomorrow = () => Date.now() + 24 * 3_600_000;
const keysOn = async ({ objects }) => (await objects.list('')).map(({ key }) => key);
const plant = async ({ objects }, key) => objects.putFile(key, await makeVideo(), 'video/mp4');

test('the sweep takes nothing that is in use, at any stage of a recording', async () => {
  const upload = await aCompletedUpload();
  for (const advance of [() => null, () => upload.runNextTask(), () => upload.runAllTasks()]) {
    await advance();
    const before = await keysOn(upload.server);
    await sweepOrphans(upload.server, tomorrow());
    expect(await keysOn(upload.server)).toEqual(before);
  }
});

test('the sweep takes what a crashed task left', async () => {
  const { server, ticket } = await aNewUpload();
  await plant(server, `${recordingPrefix(ticket.recordingId)}stray.mp4`);
  await sweepOrphans(server, tomorrow());
  expect(await keysOn(server)).toEqual([]);
});

test('the sweep spares what a running task has only just stored', async () => {
  const { server, ticket } = await aNewUpload();
  await plant(server, `${recordingPrefix(ticket.recordingId)}fresh.mp4`);
  await sweepOrphans(server);
  expect(await keysOn(server)).toHaveLength(1);
});

test('the sweep takes a part that arrived after its recording was deleted', async () => {
  const { server, api, ticket } = await aNewUpload();
  await api('deleteRecording', { recordingId: ticket.recordingId });
  await plant(server, partKey(ticket.recordingId, 1));
  await sweepOrphans(server, tomorrow());
  expect(await keysOn(server)).toEqual([]);
});
