import { call, refusalOf } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { aStoredRecording } from '../../../../../../dev/testing/stored-recording';

const server = localServer();
let team, recording;

beforeAll(async () => {
  team = await aTeam(server);
});

async function openShareSettings(sharing = {}) {
  recording = await aStoredRecording(server, team.owner, { orgId: team.orgId });
  await call('setSharing', { recordingId: recording.id, ...sharing }, team.owner);
  const phone = await aPhone(team.owner);
  phone.ports.links.open(`showfinch://recording/${recording.id}`);
  await phone.tap('Share settings');
  return phone;
}

const refusalFor = (user) =>
  refusalOf(call('openRecording', { shareSlug: recording.shareSlug }, user));

test.each([
  ['Keep password', /^You can watch. Anyone else needs/, 'passwordRequired'],
  ['Remove password', 'Only you can watch.', 'privateRecording'],
])('turning Private with a password set offers "%s"', async (answer, sentence, refusal) => {
  const phone = await openShareSettings({ password: 'abcd' });

  await phone.tap('Private');
  await phone.tap(answer);

  await phone.see(sentence);
  expect(await refusalFor(null)).toBe(refusal);
});

test('clearing the password opens a public recording to anyone', async () => {
  const phone = await openShareSettings({ password: 'abcd' });

  await phone.tap('Clear');

  await phone.see('Anyone with the link can watch.');
  expect(await refusalFor(null)).toBeNull();
});

test('choosing a space lets its members watch a private recording', async () => {
  const phone = await openShareSettings({ visibility: 'private' });

  await phone.tap('General');

  await phone.see('Only members of Sample Team can watch.');
  expect(await refusalFor(team.member)).toBeNull();
});

test('too short a password is refused beside its field', async () => {
  const phone = await openShareSettings();

  await phone.type('New password', 'abc');
  await phone.tap('Save');

  expect(await phone.see('Enter a password of 4 to 64 characters.')).toBeOnTheScreen();
});

test('a password that fails to save offline stays in its field', async () => {
  const phone = await openShareSettings();
  await phone.type('New password', 'abcd');
  phone.ports.network.setOnline(false);

  await phone.tap('Save');

  await phone.see(/can’t reach its server/);
  expect(phone.view.getByLabelText('New password')).toHaveDisplayValue('abcd');
});

test('leaving with a password typed but not saved asks first', async () => {
  const phone = await openShareSettings();
  await phone.type('New password', 'abcd');

  await phone.tap('Back');
  await phone.see('Leave without saving?');
  await phone.tap('Leave');

  expect(await phone.see('Copy link')).toBeOnTheScreen();
});
