import { commentsOf, reactionsOf } from '@showfinch/functions/src/core/collections';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { aComment, aReaction } from '../../../../../../dev/testing/activity';
import { aPhoneWatching } from '../../../../../../dev/testing/app/watching';
import { localServer } from '../../../../../../dev/testing/server';
import { aTeamVideo } from '../../../../../../dev/testing/team-video';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const server = localServer();

async function aVideo(fields = {}) {
  const { owner, member, recording } = await aTeamVideo(fields);
  const watchAt42 = () => aPhoneWatching(`${recording.shareUrl}?t=42`, member);
  return { owner, member, id: recording.id, watchAt42 };
}

async function aMemberAt42(fields = {}) {
  const { id, watchAt42 } = await aVideo(fields);
  return { id, phone: await watchAt42() };
}

function stored(recordingId: string, body: string) {
  const matching = commentsOf(server.db, recordingId).where('body', '==', body);
  return waitFor(async () => (await matching.get()).docs[0]?.data());
}

test('a comment keeps the moment at which typing started', async () => {
  const { phone, id } = await aMemberAt42();
  await phone.type('Comment at 0:42', 'N');
  await phone.ports.video.playTo(50_000);

  await phone.type('Comment at 0:42', 'Nice ');
  await phone.tap('Send');

  expect(await stored(id, 'Nice')).toMatchObject({ timestampMs: 42_000 });
});

test('a comment on an edited version is stored in the master’s time', async () => {
  const { phone, id } = await aMemberAt42({ keptRanges: [{ startMs: 10_000, endMs: 70_000 }] });

  await phone.type('Comment at 0:42', 'Nice');
  await phone.tap('Send');

  expect(await stored(id, 'Nice')).toMatchObject({ timestampMs: 52_000 });
});

test('a reply to a reply attaches to the root', async () => {
  const { owner, member, id, watchAt42 } = await aVideo();
  const root = await aComment(server, id, member, { timestampMs: 7000 });
  await aComment(server, id, owner, { timestampMs: 7000, parentId: root.id });
  const phone = await watchAt42();

  await phone.tap('Reply to Olive Owner');
  await phone.type('Replying to Olive Owner', 'Agreed');
  await phone.tap('Send');

  expect(await stored(id, 'Agreed')).toMatchObject({ parentId: root.id, timestampMs: 7000 });
});

test('tapping a comment’s time seeks', async () => {
  const { owner, id, watchAt42 } = await aVideo();
  await aComment(server, id, owner, { timestampMs: 7000 });
  const phone = await watchAt42();

  await phone.tap('Go to 0:07');

  expect(phone.ports.video.current()?.positionMs).toBe(7000);
});

test('deleting one’s comment leaves a placeholder above a reply, which one cannot delete', async () => {
  const { owner, member, id, watchAt42 } = await aVideo();
  const root = await aComment(server, id, member, { body: 'Oops' });
  await aComment(server, id, owner, { parentId: root.id });
  const phone = await watchAt42();
  await phone.see('Reply by Olive Owner');

  await phone.tap('Delete comment');
  await phone.tap('Delete');

  await phone.seeNo('Delete this comment?');
  await phone.see('Comment deleted');
  expect(phone.texts).not.toContain('Oops');
  expect(phone.view.queryByLabelText('Delete comment')).toBeNull();
});

test('a comment that fails to send keeps its text', async () => {
  const { phone } = await aMemberAt42();
  await phone.type('Comment at 0:42', 'From the tunnel');
  phone.ports.network.setOnline(false);

  await phone.tap('Send');

  await phone.see(/can’t reach its server/);
  expect(phone.view.getByDisplayValue('From the tunnel')).toBeOnTheScreen();
});

test('a comment that is too long is told the limit', async () => {
  const { phone } = await aMemberAt42();

  await phone.type('Comment at 0:42', 'a'.repeat(2001));
  await phone.tap('Send');

  expect(await phone.see(/1 to 2,?000 characters/)).toBeOnTheScreen();
});

test('leaving with an unsent comment asks first, also from another tab', async () => {
  const { phone } = await aMemberAt42({ insightsState: 'ready' });
  await phone.type('Comment at 0:42', 'Half a thought');
  await phone.tap('Summary');

  await phone.tap('Back');

  expect(await phone.see('Discard your comment?')).toBeOnTheScreen();
});

test('with the keyboard open, the tabs make room for the comment', async () => {
  const { phone } = await aMemberAt42();
  await phone.type('Comment at 0:42', 'Half a thought');

  DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 508, height: 336 } });

  await phone.seeNo('Comments');
  expect(phone.view.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a double tap on an emoji is one reaction and no error', async () => {
  const { phone, id } = await aMemberAt42();

  await phone.tap(/^React with 🎉/);
  await phone.tap(/^React with 🎉/);

  await waitFor(() => phone.runtime.queries.isMutating() === 0);
  expect((await reactionsOf(server.db, id).get()).size).toBe(1);
  expect(phone.runtime.toasts.getState().toast).toBeNull();
});

test('a reaction shows over the video only at its moment', async () => {
  const { owner, id, watchAt42 } = await aVideo();
  await aReaction(server, id, owner, { emoji: '👍', timestampMs: 42_000 });
  await aReaction(server, id, owner, { emoji: '🎉', timestampMs: 50_000 });
  const phone = await watchAt42();
  await phone.see('Someone reacted with 👍');

  await phone.ports.video.playTo(50_500);

  await phone.see('Someone reacted with 🎉');
  expect(phone.view.queryByLabelText('Someone reacted with 👍')).toBeNull();
});

describe('with 500 comments', () => {
  /** They go straight into the app's cache: in Firestore they would start 500 triggers. */
  async function aCrowdedList() {
    const { owner, recording } = await aTeamVideo();
    const phone = await aPhoneWatching(recording.shareUrl, owner);
    await phone.see('No comments yet');
    const comments = Array.from({ length: 500 }, (_, index) => ({
      id: `comment${index}`,
      authorName: 'Sam Sample',
      parentId: null,
      timestampMs: index * 100,
      body: `Comment ${index}`,
      createdAt: Date.now(),
    }));
    phone.runtime.queries.setQueriesData({ queryKey: ['comments', recording.id] }, comments);
    await phone.see('Comment 0');
    return phone;
  }

  test('only the first few are drawn', async () => {
    const phone = await aCrowdedList();

    expect(phone.view.getAllByLabelText('Comment by Sam Sample').length).toBeLessThan(30);
  });

  test('progress does not render the list again', async () => {
    const phone = await aCrowdedList();
    const propsOfList = () => phone.view.getByLabelText('Comments by moment').props;
    const before = propsOfList();

    // Nothing is awaited, so no news from the backend can render the list in between.
    act(() => void phone.ports.video.playTo(55_000));

    expect(phone.view.getByLabelText('Comment at 0:55')).toBeOnTheScreen();
    expect(propsOfList() === before).toBe(true);
  });
});
