import { aPhoneWatching, detailLink } from '../../dev/testing/app/watching';
import { aTeam } from '../../dev/testing/builders';
import { localServer } from '../../dev/testing/server';
import { aStoredRecording } from '../../dev/testing/stored-recording';

test('check 8: a comment at 0:42 has its marker there, and a reply nests under it', async () => {
  const server = localServer();
  const { owner, member, orgId, spaceId } = await aTeam(server);
  const recording = await aStoredRecording(server, owner, { orgId, spaceId, durationMs: 60_000 });
  const viewer = await aPhoneWatching(recording.shareUrl, member);
  const maker = await aPhoneWatching(detailLink(recording.id), owner);

  await viewer.ports.video.playTo(42_000);
  await viewer.type('Comment at 0:42', 'Which build is this?');
  await viewer.tap('Send');
  await maker.tap('Comments');
  await maker.tap('Reply to Max Member');
  await maker.type('Replying to Max Member', 'Last night’s.');
  await maker.tap('Send');

  const reply = await viewer.see('Reply by Olive Owner');
  const comment = await viewer.see('Comment by Max Member');
  expect(comment).toHaveTextContent(/Which build is this\?.*0:42/);
  expect(reply).toHaveTextContent(/Last night’s\./);
  expect(reply).toHaveStyle({ marginLeft: 48 });
  expect(viewer.texts.join('|')).toMatch(/Which build is this\?.*Last night’s\./);
  expect(await viewer.see('Comment marker at 0:42')).toHaveStyle({ left: '70%' });
});
