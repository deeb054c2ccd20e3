import { refusalOf } from '../../../../../dev/testing/api';
import { aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { commentsOf, recordings } from '../../core/collections';
import { recordingPrefix } from '../../storage/object-store';
import { finishRecordingDeletions } from '../delete-recording';

const server = isolatedServer();
let team, recording;

beforeAll(async () => {
  team = await aTeam(server);
});

beforeEach(async () => {
  const { orgId, spaceId, member } = team;
  recording = await aStoredRecording(server, member, { orgId, spaceId });
});

const remove = (user = team.member) =>
  callOn(server, 'deleteRecording', { recordingId: recording.id }, user);
const storedFiles = () => server.objects.list(recordingPrefix(recording.id));

test("a deleted recording's link is dead", async () => {
  await remove();

  const opening = callOn(server, 'openRecording', { shareSlug: recording.shareSlug });
  expect(await refusalOf(opening)).toBe('notFound');
});

test('deleting a recording removes its media', async () => {
  await remove();

  expect(await storedFiles()).toEqual([]);
});

test('deleting a recording removes the documents under it', async () => {
  await commentsOf(server.db, recording.id).add({ body: 'Nice' });

  await remove();

  expect(await recordings(server.db).doc(recording.id).listCollections()).toEqual([]);
});

test('the sweep finishes a deletion that the store interrupted', async () => {
  jest.spyOn(server.objects, 'remove').mockRejectedValueOnce(new Error('The store is down'));
  await remove();

  await finishRecordingDeletions(server);

  expect(await storedFiles()).toEqual([]);
});

test("an organization's owner may not delete a member's recording", async () => {
  expect(await refusalOf(remove(team.owner))).toBe('notOwner');
});
