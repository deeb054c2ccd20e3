import { aComment, aReaction } from '../../../../../dev/testing/activity';
import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { aFolder } from '../../../../../dev/testing/folders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { documentsMentioning } from '../../../../../dev/testing/traces';
import { apiInProcess, uploadFile } from '../../../../../dev/testing/uploads';
import { uniqueEmail } from '../../../../../dev/testing/users';
import { followComment } from '../../activity/follow-comment';
import { organizations, recordings } from '../../core/collections';
import { updateSearchEntry } from '../../search/search-index';
import { saveCode } from '../../sign-in/codes';
import { finishDeletions } from '../delete-account';

const WORDS = 'Something only they wrote';
let server, orgId, spaceId, owner, leaver;

beforeEach(async () => {
  server = isolatedServer();
  ({ orgId, spaceId, owner, member: leaver } = await aTeam(server));
});

const deleteAccount = (user = leaver) => callOn(server, 'deleteAccount', null, user);

async function storeOneOfEverything() {
  const api = apiInProcess(server, leaver);
  const own = await aStoredRecording(server, leaver, { orgId, spaceId, title: WORDS });
  await api('setSharing', { recordingId: own.id, password: 'abcd' });
  await updateSearchEntry(server.db, own.id);
  await callOn(server, 'countView', { shareSlug: own.shareSlug }, owner);
  await uploadFile(api, Buffer.from('Not processed yet'));
  await aFolder(server, leaver, { name: WORDS });
  await aFolder(server, leaver, { orgId, spaceId });

  const watched = await aRecording(server, owner, { orgId, spaceId });
  await api('countView', { shareSlug: watched.shareSlug });
  await aReaction(server, watched.id, leaver);
  const comment = await (await aComment(server, watched.id, leaver, { body: WORDS })).get();
  const params = { recordingId: watched.id };
  await followComment(server, { id: comment.id, params, after: comment.data() });

  const founded = await api('createOrganization', { name: WORDS });
  await api('inviteMembers', { orgId: founded.orgId, emails: [uniqueEmail()] });
  const inviting = await callOn(server, 'createOrganization', { name: 'Second' }, owner);
  await callOn(server, 'inviteMembers', { orgId: inviting.orgId, emails: [leaver.email] }, owner);
  await api('requestCode', { email: leaver.email });
}

async function remains() {
  const { uid, email, displayName } = leaver;
  return {
    documents: await documentsMentioning(server, [uid, email, displayName, WORDS]),
    objects: await server.objects.list(''),
    authUsers: (await server.auth.getUsers([{ uid }])).users,
  };
}

async function anInterruptedDeletion() {
  await storeOneOfEverything();
  const storeDown = jest.spyOn(server.objects, 'list').mockRejectedValue(new Error('Store down'));
  await deleteAccount();
  storeDown.mockRestore();
}

test('nothing of a deleted user is left in Firestore, the store or Auth', async () => {
  await storeOneOfEverything();

  await deleteAccount();

  expect(await remains()).toEqual({ documents: [], objects: [], authUsers: [] });
});

test('the sweep finishes an interrupted deletion', async () => {
  await anInterruptedDeletion();

  await finishDeletions(server);

  expect(await remains()).toEqual({ documents: [], objects: [], authUsers: [] });
});

test('old tokens fail even before an interrupted deletion is finished', async () => {
  await anInterruptedDeletion();

  const creating = callOn(server, 'createOrganization', { name: 'Back again' }, leaver);
  expect(await refusalOf(creating)).toBe('signedOut');
});

test('signing up again after an interrupted deletion makes a new account', async () => {
  const { email } = leaver;
  await anInterruptedDeletion();
  await saveCode(server.db, email, '123456');

  await callOn(server, 'verifyCode', { email, code: '123456' });

  expect((await server.auth.getUserByEmail(email)).uid).not.toBe(leaver.uid);
});

test("a deleted member's team keeps its organization and recordings", async () => {
  const { id } = await aRecording(server, owner, { orgId, spaceId });

  await deleteAccount();

  expect((await organizations(server.db).doc(orgId).get()).exists).toBe(true);
  expect((await recordings(server.db).doc(id).get()).data()).toMatchObject({ orgId, spaceId });
});

test('the owner of an organization with other members is refused', async () => {
  expect(await refusalOf(deleteAccount(owner))).toBe('ownsOrganization');
});

test('an owner who has transferred the organization may go', async () => {
  await callOn(server, 'transferOrganization', { orgId, userId: leaver.uid }, owner);

  expect(await refusalOf(deleteAccount(owner))).toBeNull();
});
