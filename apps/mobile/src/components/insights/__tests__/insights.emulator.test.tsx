import { FlatList } from 'react-native';
import { aPhoneWatching } from '../../../../../../dev/testing/app/watching';
import { aTeamVideo, giveInsights } from '../../../../../../dev/testing/team-video';
import { aTranscript } from '../../../../../../dev/testing/transcript';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const transcript = aTranscript(['Hello team.', 'The invoice is late.', 'Goodbye.']);

async function watch(insights, tab) {
  const { member, recording } = await aTeamVideo();
  await giveInsights(recording.id, insights);
  const phone = await aPhoneWatching(recording.shareUrl, member);
  await phone.tap(tab);
  return phone;
}

const isMarked = (phone, name) => phone.view.queryByRole('button', { name, selected: true });
const listOf = (phone) => phone.view.UNSAFE_getAllByType(FlatList).at(-1);

test('the Summary tab shows the summary', async () => {
  const phone = await watch({ transcript, summary: 'All is well.' }, 'Summary');

  expect(await phone.see('All is well.')).toBeOnTheScreen();
});

test.each([
  ['Summary', 'No summary', { transcript }],
  ['Chapters', 'No chapters', { transcript }],
  ['Transcript', 'No speech found', {}],
])('an empty %s tab says "%s"', async (tab, notice, insights) => {
  const phone = await watch(insights, tab);

  expect(await phone.see(notice)).toBeOnTheScreen();
});

test('a pending transcript appears by itself', async () => {
  const { member, recording } = await aTeamVideo({ insightsState: 'pending', masterReady: false });
  const phone = await aPhoneWatching(recording.shareUrl, member);
  await phone.tap('Transcript');
  await phone.see('Writing the transcript');

  await giveInsights(recording.id, { transcript });

  expect(await phone.see('Hello team.')).toBeOnTheScreen();
});

test('tapping a line seeks to it', async () => {
  const phone = await watch({ transcript }, 'Transcript');

  await phone.tap('Goodbye.');

  expect(phone.ports.video.current().positionMs).toBe(8000);
});

test('the line being spoken is the only one marked', async () => {
  const phone = await watch({ transcript }, 'Transcript');

  await phone.ports.video.playTo(5000);

  await waitFor(() => isMarked(phone, 'The invoice is late.'));
  expect(isMarked(phone, 'Hello team.')).toBeNull();
});

test('two hours of lines are listed, and only a few are drawn', async () => {
  const phone = await watch({ transcript: aTranscript(Array(1800).fill('More.')) }, 'Transcript');

  expect(listOf(phone).props.data).toHaveLength(1800);
  expect(phone.view.getAllByText('More.').length).toBeLessThan(50);
});

test('the transcript is copied with its times', async () => {
  const phone = await watch({ transcript }, 'Transcript');

  await phone.tap('Copy transcript');

  expect(phone.ports.clipboard.text).toBe(
    '0:00 Hello team.\n0:04 The invoice is late.\n0:08 Goodbye.',
  );
});

test('a caption goes when its line is over', async () => {
  const phone = await watch({ transcript }, 'Comments');
  await phone.tap('Turn captions on');
  await phone.ports.video.playTo(11_000);
  await phone.see('Goodbye.');

  await phone.ports.video.playTo(12_000);

  await phone.seeNo('Goodbye.');
});
