import { refusalOf } from '../../../../../dev/testing/api';
import { aTeam } from '../../../../../dev/testing/builders';
import { isolatedServer } from '../../../../../dev/testing/server';
import { apiInProcess, startUpload } from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { recordings } from '../../core/collections';

const server = isolatedServer();
let team;
let member;
let stranger;

beforeAll(async () => {
  team = await aTeam(server);
  member = apiInProcess(server, team.member);
  stranger = apiInProcess(server, await aUser(server));
});

const recordingOf = async ({ recordingId }) =>
  (await recordings(server.db).doc(recordingId).get()).data();

test.each([
  ['camera', 'recording'],
  ['screen', 'recording'],
  ['importVideo', 'uploading'],
  ['importPhoto', 'uploading'],
])('the link of a new %s upload opens for anyone, as %s', async (kind, status) => {
  const { shareSlug, shareUrl } = await startUpload(member, { kind });
  expect(await stranger('openRecording', { shareSlug })).toMatchObject({ status, shareUrl });
});

test('a repeated call gives the same upload and link', async () => {
  const first = await startUpload(member);
  expect(await startUpload(member, { recordingId: first.recordingId })).toEqual(first);
});

test("nobody gets another's upload by repeating its id", async () => {
  const { recordingId } = await startUpload(member);
  expect(await refusalOf(startUpload(stranger, { recordingId }))).toBe('notOwner');
});

test('a deleted recording cannot be made again', async () => {
  const { recordingId } = await startUpload(member);
  await member('deleteRecording', { recordingId });
  expect(await refusalOf(startUpload(member, { recordingId }))).toBe('recordingDeleted');
});

test('a signed-out caller is refused', async () => {
  expect(await refusalOf(startUpload(apiInProcess(server, null)))).toBe('signedOut');
});

test("a recording goes to its maker's space", async () => {
  const context = { orgId: team.orgId, spaceId: team.spaceId };
  expect(await recordingOf(await startUpload(member, context))).toMatchObject(context);
});

test('a recording for a space that its maker is not in goes to My Caps', async () => {
  const upload = await startUpload(stranger, { orgId: team.orgId, spaceId: team.spaceId });
  expect(await recordingOf(upload)).toMatchObject({ orgId: null, spaceId: null });
});
