import { refusalOf } from '../../../../../dev/testing/api';
import { addMember, aTeam } from '../../../../../dev/testing/builders';
import { callOn, drainTasks, isolatedServer } from '../../../../../dev/testing/server';
import { aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { statusOf } from '../../../../../dev/testing/video-checks';
import { recordings } from '../../core/collections';
import { admit } from '../access';
import { passwordLockOf } from '../password-lock';

const server = isolatedServer();
let team, recording;

beforeAll(async () => {
  team = await aTeam(server);
});

beforeEach(async () => {
  const { orgId, spaceId, owner } = team;
  recording = await aStoredRecording(server, owner, { orgId, spaceId, folderId: 'demos' });
});

const share = (change, user = team.owner) =>
  callOn(server, 'setSharing', { recordingId: recording.id, ...change }, user);
const open = () => callOn(server, 'openRecording', { shareSlug: recording.shareSlug }, team.owner);
const visit = (brought) =>
  admit(server.db, recording.shareSlug, { caller: null, address: 'home', ...brought });
const stored = async () => (await recordings(server.db).doc(recording.id).get()).data();
const storedLock = async () => (await passwordLockOf(server.db, recording.id).get()).data();

const RESTRICTIONS = [
  ['turning private', { visibility: 'private' }],
  ['a new password', { password: 'efgh' }],
];

test.each(RESTRICTIONS)('%s ends the URLs already handed out', async (_name, change) => {
  const { playbackUrl, thumbnailUrl } = await open();

  await share(change);

  expect([await statusOf(playbackUrl), await statusOf(thumbnailUrl)]).toEqual([404, 404]);
});

test.each(RESTRICTIONS)('%s leaves the recording playing at new URLs', async (_name, change) => {
  await share(change);

  const { playbackUrl, thumbnailUrl } = await open();
  expect([await statusOf(playbackUrl), await statusOf(thumbnailUrl)]).toEqual([200, 200]);
});

test.each(RESTRICTIONS)('%s ends earlier unlocks', async (_name, change) => {
  await share({ password: 'abcd' });
  const { unlock } = await visit({ password: 'abcd' });

  await share(change);

  expect(await refusalOf(visit({ unlock }))).toBe('passwordRequired');
});

test.each(['copy', 'remove'])(
  'if the store fails to %s, old URLs end once it is back',
  async (step) => {
    const { playbackUrl } = await open();
    jest.spyOn(server.objects, step).mockRejectedValueOnce(new Error('The store is down'));
    await share({ visibility: 'private' });

    await drainTasks(server);

    expect(await statusOf(playbackUrl)).toBe(404);
  },
);

test('a password is stored nowhere as it was typed', async () => {
  await share({ password: 'open sesame' });

  expect(JSON.stringify([await stored(), await storedLock()])).not.toContain('open sesame');
});

test('the same password gets another hash each time', async () => {
  await share({ password: 'abcd' });
  const first = await storedLock();

  await share({ password: 'abcd' });

  expect((await storedLock()).hash).not.toBe(first.hash);
});

test('a cleared password no longer opens a private recording', async () => {
  await share({ visibility: 'private', password: 'abcd' });

  await share({ password: null });

  expect(await refusalOf(visit({ password: 'abcd' }))).toBe('privateRecording');
});

test.each(['', 'abc', 'x'.repeat(65)])('the password %p is refused', async (password) => {
  expect(await refusalOf(share({ password }))).toBe('invalidPassword');
});

test('a misspelt restriction is refused, not passed over', async () => {
  expect(await refusalOf(share({ visiblity: 'private' }))).toBe('invalidRequest');
});

test('a teammate may not change the sharing', async () => {
  expect(await refusalOf(share({ visibility: 'private' }, team.member))).toBe('notOwner');
});

test('moving to a space joins its organization and leaves the folder', async () => {
  const { orgId, spaceId } = await aTeam(server);
  await addMember(server, orgId, team.owner);

  await share({ spaceId });

  expect(await stored()).toMatchObject({ orgId, spaceId, folderId: null });
});

test('naming the space that it is in keeps the folder', async () => {
  await share({ spaceId: team.spaceId });

  expect((await stored()).folderId).toBe('demos');
});

test("a recording can't be moved into a stranger's space", async () => {
  const { spaceId } = await aTeam(server);

  expect(await refusalOf(share({ spaceId }))).toBe('notMember');
});
