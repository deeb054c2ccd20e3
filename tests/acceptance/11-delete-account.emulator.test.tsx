import { call, refusalOf } from '../../dev/testing/api';
import { aPhone } from '../../dev/testing/app/phone';
import { aTeam } from '../../dev/testing/builders';
import { localServer } from '../../dev/testing/server';
import { visitLink } from '../../dev/testing/share-link';
import { aStoredRecording } from '../../dev/testing/stored-recording';
import { idTokenFor } from '../../dev/testing/users';
import { waitFor } from '../../dev/testing/wait-for';

test('check 11: deleting the account shows Sign-in, and the old credentials fail', async () => {
  const server = localServer();
  const { orgId, spaceId, member } = await aTeam(server);
  const { shareUrl } = await aStoredRecording(server, member, { orgId, spaceId });
  const phone = await aPhone(member);

  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');

  expect(await phone.see('Send code')).toBeOnTheScreen();
  await waitFor(async () => (await server.auth.getUsers([{ uid: member.uid }])).notFound.length);
  for (const idToken of [member.idToken, await idTokenFor(member.customToken)]) {
    const attempt = call('createOrganization', { name: 'Back again' }, { idToken });
    expect(await refusalOf(attempt)).toBe('signedOut');
  }
  expect((await visitLink(shareUrl)).shows).toBe('notFound');
});
