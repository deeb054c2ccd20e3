import { invitations } from '@showfinch/functions/src/core/collections';
import { call } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aRecording, aTeam } from '../../../../../../dev/testing/builders';
import { mailTo } from '../../../../../../dev/testing/mail';
import { localServer } from '../../../../../../dev/testing/server';
import { uniqueEmail } from '../../../../../../dev/testing/users';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const server = localServer();
let orgId, spaceId, owner, member;

beforeEach(async () => {
  ({ orgId, spaceId, owner, member } = await aTeam(server));
});

async function openOrganization(user) {
  const phone = await aPhone(user);
  await phone.tap('Settings');
  await phone.tap('Sample Team');
  await phone.see('2 members');
  return phone;
}

test('an owner invites a pasted list at once', async () => {
  const [ann, bo] = [uniqueEmail(), uniqueEmail()];
  const phone = await openOrganization(owner);

  await phone.tap('Invite people');
  await phone.type('E-mail addresses', `Ann Sample <${ann}>;\n${bo}`);
  await phone.tap('Send 2 invitations');

  await phone.see(`Withdraw the invitation to ${bo}`);
  expect([...(await mailTo(ann)), ...(await mailTo(bo))]).toHaveLength(2);
});

test('a mistyped address is named', async () => {
  const phone = await openOrganization(owner);

  await phone.tap('Invite people');
  await phone.type('E-mail addresses', `${uniqueEmail()}, bo@example`);
  await phone.tap('Send 1 invitation');

  expect(await phone.see('This isn’t a full e-mail address: bo@example')).toBeOnTheScreen();
});

test('a withdrawn invitation leaves the list', async () => {
  const email = uniqueEmail();
  await call('inviteMembers', { orgId, emails: [email] }, owner);
  const phone = await openOrganization(owner);

  await phone.tap(`Withdraw the invitation to ${email}`);
  await phone.tap('Withdraw');

  await phone.seeNo('Withdraw invitation?');
  await phone.seeNo(email);
  expect((await invitations(server.db).where('email', '==', email).get()).empty).toBe(true);
});

test('a new space joins the list', async () => {
  const phone = await openOrganization(owner);

  await phone.tap('New space');
  await phone.type('Space name', 'Design');
  await phone.tap('Create');

  expect(await phone.see('Rename Design')).toBeOnTheScreen();
});

test.each([
  ['Rename General', 'Space name'],
  ['Rename organization', 'Organization name'],
])('"%s" shows the new name', async (action, field) => {
  const phone = await openOrganization(owner);

  await phone.tap(action);
  await phone.type(field, 'Design');
  await phone.tap('Save');

  expect(await phone.see('Design')).toBeOnTheScreen();
});

test.each([
  ['Remove Max Member', /Public links still work.*Their 1 recording here goes back/],
  ['Delete General', /Its 2 recordings go back/],
  ['Delete organization', /Its 2 recordings go back/],
])('"%s" says first how many recordings go back', async (action, warning) => {
  await aRecording(server, owner, { orgId, spaceId });
  await aRecording(server, member, { orgId, spaceId });
  const phone = await openOrganization(owner);

  await phone.tap(action);

  expect(await phone.see(warning)).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
  const phone = await openOrganization(owner);

  await phone.tap('Remove Max Member');
  await phone.tap('Remove');

  expect(await phone.see('1 member')).toBeOnTheScreen();
});

test("after a transfer, the former owner has only a member's choices", async () => {
  const phone = await openOrganization(owner);

  await phone.tap('Transfer ownership');
  await phone.tap('Max Member');
  await phone.tap('Transfer');

  await phone.see('Leave organization');
  expect(phone.texts).not.toContain('Invite people');
});

test.each([
  ['Leave', () => member],
  ['Delete', () => owner],
])('"%s organization" ends in Settings, without it', async (action, user) => {
  const phone = await openOrganization(user());

  await phone.tap(`${action} organization`);
  await phone.tap(action);

  await phone.see('New organization');
  expect(phone.texts).not.toContain('Sample Team');
});

test("a member removed with the app open lands in My Caps, and keeps none of the team's list", async () => {
  await aRecording(server, owner, { orgId, spaceId, title: 'Team plans' });
  await aRecording(server, member, { title: 'My own' });
  const phone = await aPhone(member);
  const isCached = () => JSON.stringify(phone.ports.storage.items).includes('Team plans');
  await phone.tap('General');
  await waitFor(isCached);

  await call('removeMember', { orgId, userId: member.uid }, owner);

  await phone.see('My own');
  await waitFor(() => !isCached());
  expect(phone.texts).not.toContain('Team plans');
});
