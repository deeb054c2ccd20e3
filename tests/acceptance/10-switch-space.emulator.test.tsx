import { aPhone } from '../../dev/testing/app/phone';
import { aRecording, aSpace, aTeam } from '../../dev/testing/builders';
import { localServer } from '../../dev/testing/server';

test('check 10: switching from My Caps to a space lists only that space’s recordings', async () => {
  const server = localServer();
  const { owner, member, orgId, spaceId } = await aTeam(server);
  const otherSpaceId = await aSpace(server, orgId, 'Design');
  await aRecording(server, owner, { title: 'Video of my own', orgId });
  await aRecording(server, member, { title: 'Video in General', orgId, spaceId });
  await aRecording(server, member, { title: 'Video in Design', orgId, spaceId: otherSpaceId });
  const phone = await aPhone(owner);
  await phone.see('Video of my own');

  await phone.tap('General');

  await phone.see('Video in General');
  expect(phone.texts.filter((text) => text.startsWith('Video '))).toEqual(['Video in General']);
});
