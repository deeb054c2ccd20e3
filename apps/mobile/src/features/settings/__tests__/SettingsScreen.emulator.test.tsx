import { membershipOf } from '@showfinch/functions/src/teams/membership';
import { call } from '../../../../../../dev/testing/api';
import {
  aVideoFile,
  holdTransfers,
  importFrom,
} from '../../../../../../dev/testing/app/capture-steps';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { aUser } from '../../../../../../dev/testing/users';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const server = localServer();

async function openSettings(user) {
  const phone = await aPhone(user);
  await phone.tap('Settings');
  return phone;
}

async function anInvitedUser() {
  const [{ orgId, owner }, user] = await Promise.all([aTeam(server), aUser(server)]);
  await call('inviteMembers', { orgId, emails: [user.email] }, owner);
  return user;
}

test("Settings shows the e-mail address and the app's version", async () => {
  const user = await aUser(server);

  const phone = await openSettings(user);

  await phone.see(user.email);
  expect(phone.texts).toContain(`Showfinch ${phone.ports.deviceInfo.appVersion}`);
});

test('an edited name reaches the team', async () => {
  const { orgId, member } = await aTeam(server);
  const phone = await openSettings(member);

  await phone.tap('Edit name');
  await phone.type('Your name', ' New Name ');
  await phone.tap('Save');

  const membership = membershipOf(server.db, orgId, member.uid);
  await waitFor(async () => (await membership.get()).get('displayName') === 'New Name');
  expect(await phone.see('New Name')).toBeOnTheScreen();
});

test('an accepted invitation adds its organization', async () => {
  const phone = await openSettings(await anInvitedUser());

  await phone.tap('Accept');

  expect(await phone.see('Sample Team')).toBeOnTheScreen();
});

test('a declined invitation goes, and adds nothing', async () => {
  const phone = await openSettings(await anInvitedUser());

  await phone.tap('Decline');

  await phone.seeNo('Join Sample Team?');
  expect(phone.texts).not.toContain('Sample Team');
});

test('a new organization opens, ready for invitations', async () => {
  const phone = await openSettings(await aUser(server));

  await phone.tap('New organization');
  await phone.type('Organization name', 'Acme');
  await phone.tap('Create');

  expect(await phone.see('Invite people')).toBeOnTheScreen();
});

test('signing out returns to Sign-in and empties the keychain', async () => {
  const phone = await openSettings(await aUser(server));

  await phone.tap('Sign out');
  await phone.tap('Sign out of this phone');

  await phone.see('Send code');
  expect(phone.ports.keychain.items).toEqual({});
});

test("the account can't be deleted until DELETE is typed", async () => {
  const phone = await openSettings(await aUser(server));
  await phone.tap('Delete account');

  await phone.type('Type DELETE to confirm', 'DELET');

  expect(phone.view.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('an owner is led to transfer the organization before deleting the account', async () => {
  const phone = await openSettings((await aTeam(server)).owner);

  await phone.tap('Delete account');
  await phone.tap('Transfer or delete');
  await phone.tap('Transfer ownership');
  await phone.tap('Max Member');
  await phone.tap('Transfer');
  await phone.tap('Back');

  expect(await phone.see('Type DELETE to confirm')).toBeOnTheScreen();
});

test("deleting the account clears the phone's queue, files and cache", async () => {
  const user = await aUser(server);
  const phone = await aPhone(user);
  const { storage, files } = phone.ports;
  holdTransfers(phone, 60_000);
  await importFrom(phone, 'Files', [await aVideoFile('Unsent.mp4')]);
  await phone.see('Upload of Unsent');

  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');

  await phone.see('Send code');
  await waitFor(() => files.paths.length === 0);
  expect(JSON.stringify(storage.items)).not.toMatch(new RegExp(`${user.uid}|Unsent`));
});
