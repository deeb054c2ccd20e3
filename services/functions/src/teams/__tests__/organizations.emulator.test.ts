import { refusalOf } from '../../../../../dev/testing/api';
import { aRecording, aSpace, aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { documentsMentioning } from '../../../../../dev/testing/traces';
import { aUser } from '../../../../../dev/testing/users';
import { folders, organizations, recordings, spaces, users } from '../../core/collections';
import { membershipOf } from '../membership';

let server, db, orgId, spaceId, owner, member;

beforeEach(async () => {
  server = isolatedServer();
  ({ db } = server);
  ({ orgId, spaceId, owner, member } = await aTeam(server));
});

const read = async (ref) => (await ref.get()).data();
const roleOf = async ({ uid }, org = orgId) => (await read(membershipOf(db, org, uid)))?.role;

test('a new organization has its founder as owner, and one space', async () => {
  const made = await callOn(server, 'createOrganization', { name: ' Acme ' }, member);

  expect(await read(organizations(db).doc(made.orgId))).toMatchObject({ name: 'Acme' });
  expect(await read(spaces(db).doc(made.spaceId))).toMatchObject({ orgId: made.orgId });
  expect(await roleOf(member, made.orgId)).toBe('owner');
});

test.each(['  ', 'x'.repeat(61)])('the name %p is refused', async (name) => {
  const renaming = callOn(server, 'renameOrganization', { orgId, name }, owner);

  expect(await refusalOf(renaming)).toBe('invalidName');
});

test.each([
  ['renameOrganization', () => ({ orgId, name: 'Mine' })],
  ['transferOrganization', () => ({ orgId, userId: member.uid })],
  ['deleteOrganization', () => ({ orgId })],
  ['removeMember', () => ({ orgId, userId: member.uid })],
  ['createSpace', () => ({ orgId, name: 'Mine' })],
  ['renameSpace', () => ({ spaceId, name: 'Mine' })],
  ['deleteSpace', () => ({ spaceId })],
  ['inviteMembers', () => ({ orgId, emails: ['friend@example.test'] })],
])("%s is the owner's alone", async (name, request) => {
  expect(await refusalOf(callOn(server, name, request(), member))).toBe('notOwner');
  expect(await refusalOf(callOn(server, name, request(), await aUser(server)))).toBe('notMember');
});

test('an organization is not transferred to an account that is being deleted', async () => {
  await users(db).doc(member.uid).delete();

  const transfer = callOn(server, 'transferOrganization', { orgId, userId: member.uid }, owner);

  expect(await refusalOf(transfer)).toBe('notFound');
});

test('a transfer swaps the two roles', async () => {
  await callOn(server, 'transferOrganization', { orgId, userId: member.uid }, owner);

  expect([await roleOf(owner), await roleOf(member)]).toEqual(['member', 'owner']);
});

test('a transfer to oneself leaves the organization its owner', async () => {
  await callOn(server, 'transferOrganization', { orgId, userId: owner.uid }, owner);

  expect(await roleOf(owner)).toBe('owner');
});

test('a transfer to an outsider is refused', async () => {
  const request = { orgId, userId: (await aUser(server)).uid };

  expect(await refusalOf(callOn(server, 'transferOrganization', request, owner))).toBe('notFound');
});

test('deleting a space sends its recordings back to My Caps, and no others', async () => {
  const otherSpaceId = await aSpace(server, orgId);
  const inside = await aRecording(server, member, { orgId, spaceId, folderId: 'demos' });
  const elsewhere = await aRecording(server, member, { orgId, spaceId: otherSpaceId });

  await callOn(server, 'deleteSpace', { spaceId }, owner);

  expect(await read(recordings(db).doc(inside.id))).toMatchObject({
    spaceId: null,
    folderId: null,
  });
  expect(await read(recordings(db).doc(elsewhere.id))).toMatchObject({ spaceId: otherSpaceId });
});

test('a deleted organization leaves its recordings, and nothing that names it', async () => {
  const shared = await aRecording(server, member, { orgId, spaceId });
  await aRecording(server, owner, { orgId });
  await folders(db).add({ ownerId: member.uid, orgId, spaceId, name: 'Demos' });
  await callOn(server, 'inviteMembers', { orgId, emails: ['friend@example.test'] }, owner);

  await callOn(server, 'deleteOrganization', { orgId }, owner);

  expect(await documentsMentioning(server, [orgId, spaceId])).toEqual([]);
  expect(await read(recordings(db).doc(shared.id))).toMatchObject({ ownerId: member.uid });
});

test.each([
  ['an organization', () => ({ orgId }), 3],
  ['a space', () => ({ orgId, spaceId }), 2],
  ['a member', () => ({ orgId, userId: member.uid }), 1],
])('the count for %s leaves out what is already in My Caps', async (_name, scope, count) => {
  await aRecording(server, owner, { orgId, spaceId });
  await aRecording(server, owner, { orgId, spaceId: await aSpace(server, orgId) });
  await aRecording(server, member, { orgId, spaceId });
  await aRecording(server, member, { orgId });

  expect(await callOn(server, 'countSharedRecordings', scope(), owner)).toEqual({ count });
});

test('an outsider is not told the count', async () => {
  const counting = callOn(server, 'countSharedRecordings', { orgId }, await aUser(server));

  expect(await refusalOf(counting)).toBe('notMember');
});
