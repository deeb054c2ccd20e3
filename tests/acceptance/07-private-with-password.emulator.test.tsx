import { aPhone } from '../../dev/testing/app/phone';
import { aTeam } from '../../dev/testing/builders';
import { localServer } from '../../dev/testing/server';
import { visitLink } from '../../dev/testing/share-link';
import { aStoredRecording } from '../../dev/testing/stored-recording';
import { waitFor } from '../../dev/testing/wait-for';

test('check 7: a browser needs the password of a private recording, and a member does not', async () => {
  const server = localServer();
  const { orgId, spaceId, owner, member } = await aTeam(server);
  const { shareUrl } = await aStoredRecording(server, owner, { orgId, spaceId, title: 'Roadmap' });
  const [ownersPhone, membersPhone] = [await aPhone(owner), await aPhone(member)];

  await ownersPhone.tap(/Roadmap/);
  await ownersPhone.tap('Share settings');
  await ownersPhone.tap('Private');
  await ownersPhone.type('New password', 'abcd');
  await ownersPhone.tap('Save');
  await ownersPhone.see('Password saved');
  await waitFor(() => ownersPhone.view.queryByRole('radio', { name: 'Private', checked: true }));

  expect((await visitLink(shareUrl)).shows).toBe('password');
  expect((await visitLink(shareUrl, { password: 'abcd' })).shows).toBe('video');

  await membersPhone.tap('General');
  await membersPhone.tap(/Roadmap/);
  await waitFor(() => membersPhone.ports.video.current()?.isLoaded);
  expect(membersPhone.ports.video.current()).toMatchObject({ isPaused: false });
});
