import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { isolatedServer } from '../../../../../dev/testing/server';
import { apiInProcess } from '../../../../../dev/testing/uploads';
import { recordings } from '../../core/collections';
import { sweepEdits } from '../sweep-edits';

const server = isolatedServer();
let team;
beforeAll(async () => {
  team = await aTeam(server);
});

const aVideo = (fields) =>
  aRecording(server, team.owner, { orgId: team.orgId, spaceId: team.spaceId, ...fields });
const editStateOf = async ({ id }) => (await recordings(server.db).doc(id).get()).get('editState');

function trim({ id }, { endMs = 50_000, user = team.owner } = {}) {
  const request = { recordingId: id, baseVersion: 1, segments: [{ startMs: 5000, endMs }] };
  return apiInProcess(server, user)('saveEdit', request);
}

test('a teammate cannot edit', async () => {
  expect(await refusalOf(trim(await aVideo(), { user: team.member }))).toBe('notOwner');
});

test.each([
  ['a version that has been replaced', { version: 2 }, 'staleVersion'],
  ['a photo', { kind: 'importPhoto' }, 'notEditable'],
  ['a video that is still uploading', { status: 'uploading', playbackKey: null }, 'notEditable'],
])('an edit of %s is refused', async (_name, fields, code) => {
  expect(await refusalOf(trim(await aVideo(fields)))).toBe(code);
});

test('a segment past the end of the video is refused', async () => {
  expect(await refusalOf(trim(await aVideo(), { endMs: 60_001 }))).toBe('invalidSegments');
});

test('a second edit is refused while the first runs', async () => {
  const video = await aVideo();
  await trim(video);
  expect(await refusalOf(trim(video))).toBe('editInProgress');
});

test('an edit whose task could not be queued can be saved again', async () => {
  const video = await aVideo();
  jest.spyOn(server.tasks, 'enqueue').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(trim(video)).rejects.toThrow('Unavailable');

  expect(await refusalOf(trim(video))).toBeNull();
});

test.each([
  [10, 'queued'],
  [60, 'failed'],
])('the sweep leaves an edit that has waited %d minutes as %s', async (minutes, state) => {
  const video = await aVideo();
  await trim(video);
  await sweepEdits(server, Date.now() + minutes * 60_000);
  expect(await editStateOf(video)).toBe(state);
});
