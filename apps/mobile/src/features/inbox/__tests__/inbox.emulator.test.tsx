import { inboxOf } from '@showfinch/functions/src/core/collections';
import { isMember } from '@showfinch/functions/src/teams/membership';
import { aComment, aReaction } from '../../../../../../dev/testing/activity';
import { call } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aRecording, aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { aUser } from '../../../../../../dev/testing/users';
import { waitFor } from '../../../../../../dev/testing/wait-for';
import { signOut } from '../../../services/session-service';

const server = localServer();
const WITHOUT_10_TO_20_S = [
  { startMs: 0, endMs: 10_000 },
  { startMs: 20_000, endMs: 60_000 },
];

async function anOwnerWithACommentAt42s(recordingFields = {}) {
  const { orgId, spaceId, owner, member } = await aTeam(server);
  const { id } = await aRecording(server, owner, { orgId, spaceId, ...recordingFields });
  await aComment(server, id, member, { body: 'Why blue?', timestampMs: 42_000 });
  const phone = await aPhone(owner);
  await phone.see('Inbox, 1 unread');
  return { phone, owner, member, recordingId: id };
}

async function pushOnlyItem(phone, { uid }) {
  const [item] = (await inboxOf(server.db, uid).get()).docs;
  phone.ports.push.emit(uid, { ...item.data(), id: item.id });
  return item.id;
}

async function startOfPlayback(phone) {
  return (await waitFor(() => phone.ports.video.current())).positionMs;
}

test("tapping a teammate's new video plays it", async () => {
  const { orgId, spaceId, owner, member } = await aTeam(server);
  const phone = await aPhone(member);
  const { id } = await aRecording(server, owner, { orgId, spaceId });
  await phone.tap('Inbox, 1 unread');

  await phone.tap('Olive Owner shared a recording');

  expect((await waitFor(() => phone.ports.video.current())).url).toContain(id);
});

test('tapping a comment opens its moment in the version that plays now', async () => {
  const { phone } = await anOwnerWithACommentAt42s({ keptRanges: WITHOUT_10_TO_20_S });
  await phone.tap('Inbox, 1 unread');

  await phone.tap('Why blue?');

  expect(await startOfPlayback(phone)).toBe(32_000);
});

test('an opened item leaves the badge', async () => {
  const { phone, member, recordingId } = await anOwnerWithACommentAt42s();
  await aReaction(server, recordingId, member, { emoji: '🎉' });
  await phone.tap('Inbox, 2 unread');

  await phone.tap('Max Member reacted 🎉');
  await phone.tap('Back');

  expect(await phone.see('Inbox, 1 unread')).toBeOnTheScreen();
});

test('marking all as read clears the badge and keeps the items', async () => {
  const { phone } = await anOwnerWithACommentAt42s();
  await phone.tap('Inbox, 1 unread');

  await phone.tap('Mark all as read');

  await phone.seeNo(/unread/i);
  expect(await phone.see('Why blue?')).toBeOnTheScreen();
});

test.each([
  ['Accept', true],
  ['Decline', false],
])('%s answers an invitation and takes it out of the inbox', async (answer, joins) => {
  const [{ orgId, owner }, invitee] = await Promise.all([aTeam(server), aUser(server)]);
  await call('inviteMembers', { orgId, emails: [invitee.email] }, owner);
  const phone = await aPhone(invitee);
  await phone.tap('Inbox, 1 unread');

  await phone.tap(answer);

  await phone.see('Nothing new');
  expect(await isMember(server.db, orgId, invitee.uid)).toBe(joins);
});

test("a removed member's open inbox loses the team's items", async () => {
  const { orgId, spaceId, owner, member } = await aTeam(server);
  await aRecording(server, owner, { orgId, spaceId });
  const phone = await aPhone(member);
  await phone.tap('Inbox, 1 unread');
  await phone.see('Olive Owner shared a recording');

  await call('removeMember', { orgId, userId: member.uid }, owner);

  expect(await phone.see('Nothing new')).toBeOnTheScreen();
});

test('a message shows as a notification', async () => {
  const { phone, owner } = await anOwnerWithACommentAt42s();

  await pushOnlyItem(phone, owner);

  expect([...phone.ports.notifications.shown.values()]).toMatchObject([
    { title: 'Max Member commented', body: 'Why blue?' },
  ]);
});

test('a notification that is tapped while the app is closed opens its moment', async () => {
  const { phone, owner } = await anOwnerWithACommentAt42s();
  const itemId = await pushOnlyItem(phone, owner);
  await phone.kill();

  phone.ports.notifications.tap(itemId);
  phone.launch();

  expect(await startOfPlayback(phone)).toBe(42_000);
});

test('a notification whose item has been withdrawn says so', async () => {
  const { phone } = await anOwnerWithACommentAt42s();

  phone.ports.notifications.tap('withdrawn');

  expect(await phone.see(/no longer exists/)).toBeOnTheScreen();
});

test('signing out takes the notifications away', async () => {
  const { phone, owner } = await anOwnerWithACommentAt42s();
  await pushOnlyItem(phone, owner);

  await signOut(phone.runtime.backend);

  await phone.seeNo('Inbox');
  expect(phone.ports.notifications.shown.size).toBe(0);
});
