import { call } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { videoLoaded } from '../../../../../../dev/testing/app/watching';
import { aTeamVideo, giveInsights } from '../../../../../../dev/testing/team-video';
import { aTranscript } from '../../../../../../dev/testing/transcript';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const FIELD = 'Titles and spoken words';

let member;

beforeAll(async () => {
  const { recording, orgId, spaceId, ...team } = await aTeamVideo({ title: 'Café budget' });
  member = team.member;
  await giveInsights(recording.id, { transcript: aTranscript(['Hello.', 'The invoice is late.']) });
  const request = { orgId, spaceId, query: 'invoice' };
  await waitFor(async () => (await call('searchRecordings', request, member)).hits.length);
});

async function searchSpace(query) {
  const phone = await aPhone(member);
  await phone.tap('General');
  await phone.tap('Search');
  await phone.type(FIELD, query);
  return phone;
}

test('a title is found by the start of its words, without their accents', async () => {
  const phone = await searchSpace('CAFE bud');

  await phone.see('1 result');

  expect(phone.texts).toContain('Café budget');
});

test('a spoken hit shows its line and opens at that moment', async () => {
  const phone = await searchSpace('invoice');

  await phone.tap('The invoice is late.');

  await videoLoaded(phone);
  expect(phone.ports.video.current().positionMs).toBe(4000);
});

test('switching to My Caps searches there instead', async () => {
  const phone = await searchSpace('invoice');
  await phone.see('1 result');

  await phone.tap('My Caps');

  expect(await phone.see('No matches')).toBeOnTheScreen();
});

test('a search typed offline runs when the phone is back', async () => {
  const phone = await searchSpace('');
  phone.ports.network.setOnline(false);
  await phone.type(FIELD, 'invoice');
  await phone.see('You’re offline');
  await waitFor(() => !phone.runtime.queries.isFetching({ queryKey: ['search'] }));

  phone.ports.network.setOnline(true);

  expect(await phone.see('1 result')).toBeOnTheScreen();
});
