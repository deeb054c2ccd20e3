import { recordings } from '@showfinch/functions/src/core/collections';
import { call } from '../../../../../../dev/testing/api';
import { aPhoneAt, aPhoneWatching, videoLoaded } from '../../../../../../dev/testing/app/watching';
import { localServer } from '../../../../../../dev/testing/server';
import { aTeamVideo } from '../../../../../../dev/testing/team-video';
import { aUser } from '../../../../../../dev/testing/users';

const server = localServer();
const documentOf = ({ id }) => recordings(server.db).doc(id);

async function aGuestAtALockedLink() {
  const { owner, recording } = await aTeamVideo();
  await call('setSharing', { recordingId: recording.id, password: 'abcd' }, owner);
  return aPhoneAt(recording.shareUrl, await aUser(server));
}

test('a view is counted once playback starts', async () => {
  const { member, recording } = await aTeamVideo();

  const phone = await aPhoneWatching(recording.shareUrl, member);

  expect(await phone.see(/ 1 view$/)).toBeOnTheScreen();
});

test('a guest with the password watches, and has no comments', async () => {
  const phone = await aGuestAtALockedLink();

  await phone.type('Password', 'abcd');
  await phone.tap('Watch');

  await videoLoaded(phone);
  expect(phone.texts).not.toContain('Comments');
});

test('a wrong password is named, and nothing of the recording shows', async () => {
  const phone = await aGuestAtALockedLink();

  await phone.type('Password', 'abce');
  await phone.tap('Watch');

  await phone.see('That password is wrong.');
  expect(phone.texts).not.toContain('Sample recording');
});

test('a guest is stopped when the recording turns private', async () => {
  const { owner, recording } = await aTeamVideo();
  const phone = await aPhoneWatching(recording.shareUrl, await aUser(server));

  await call('setSharing', { recordingId: recording.id, visibility: 'private' }, owner);
  await phone.ports.video.playTo(5000);

  expect(await phone.see('This recording is private')).toBeOnTheScreen();
});

test('a member who is removed from the team is stopped at once', async () => {
  const { owner, member, orgId, recording } = await aTeamVideo({ visibility: 'private' });
  const phone = await aPhoneWatching(recording.shareUrl, member);
  await phone.see(/ 1 view$/);

  await call('removeMember', { orgId, userId: member.uid }, owner);

  expect(await phone.see('This recording is private')).toBeOnTheScreen();
});

test('a member whose URL stops working goes on from the same place', async () => {
  const { owner, member, recording } = await aTeamVideo();
  const phone = await aPhoneWatching(recording.shareUrl, member);
  const firstUrl = phone.ports.video.current()?.url;

  await call('setSharing', { recordingId: recording.id, visibility: 'private' }, owner);
  await phone.ports.video.playTo(42_000);

  await videoLoaded(phone);
  expect(phone.ports.video.current()?.url).not.toBe(firstUrl);
  expect(phone.ports.video.current()).toMatchObject({ positionMs: 42_000, isPaused: false });
});

test('a video that failed offline goes on from the same place after Retry', async () => {
  const { member, recording } = await aTeamVideo();
  const phone = await aPhoneWatching(`${recording.shareUrl}?t=42`, member);
  phone.ports.network.setOnline(false);
  phone.ports.video.current()?.events.onError();
  await phone.see('This stopped loading');

  phone.ports.network.setOnline(true);
  await phone.tap('Retry');

  await videoLoaded(phone);
  expect(phone.ports.video.current()?.positionMs).toBe(42_000);
});

test('an unknown link says that nothing was found', async () => {
  const phone = await aPhoneAt('showfinch://s/nosuchlink', await aUser(server));

  expect(await phone.see('Recording not found')).toBeOnTheScreen();
});

test('a recording that is deleted while it plays says so, and stops', async () => {
  const { owner, member, recording } = await aTeamVideo();
  const phone = await aPhoneWatching(recording.shareUrl, member);

  await call('deleteRecording', { recordingId: recording.id }, owner);

  await phone.see('This recording was deleted');
  expect(phone.ports.video.current()).toBeNull();
});

test('a recording that is processing plays by itself once it is ready', async () => {
  const { member, recording } = await aTeamVideo();
  await documentOf(recording).update({ status: 'processing', playbackKey: null });
  const phone = await aPhoneAt(recording.shareUrl, member);
  await phone.see('Getting it ready');

  await documentOf(recording).update({ status: 'ready', playbackKey: recording.playbackKey });

  await videoLoaded(phone);
  expect(phone.ports.video.current()?.isPaused).toBe(false);
});

test('a failed recording gives its reason', async () => {
  const { member, recording } = await aTeamVideo({
    status: 'failed',
    failureReason: 'videoTooLong',
    playbackKey: null,
  });

  const phone = await aPhoneAt(recording.shareUrl, member);

  expect(await phone.see('The video is longer than 2 hours.')).toBeOnTheScreen();
});

test('failed insights hide their tabs and say "Transcript unavailable"', async () => {
  const { member, recording } = await aTeamVideo({ insightsState: 'failed' });

  const phone = await aPhoneAt(recording.shareUrl, member);

  await phone.see('Transcript unavailable');
  expect(phone.view.queryByRole('button', { name: /Summary|Chapters|Transcript/ })).toBeNull();
});

test('a photo shows with no controls and no moments', async () => {
  const { member, recording } = await aTeamVideo({ kind: 'importPhoto', insightsState: 'ready' });

  const phone = await aPhoneAt(recording.shareUrl, member);

  await phone.see('Add a comment');
  expect(phone.view.queryByLabelText('Position')).toBeNull();
});
