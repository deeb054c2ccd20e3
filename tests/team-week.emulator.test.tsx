import { film, openRecorder, recordFor } from '../dev/testing/app/capture-steps';
import { aPhone, type Phone } from '../dev/testing/app/phone';
import { signUp } from '../dev/testing/app/sign-in-steps';
import { adjust, videoLoaded } from '../dev/testing/app/watching';
import { visitLink } from '../dev/testing/share-link';
import { uniqueEmail } from '../dev/testing/users';
import { waitFor } from '../dev/testing/wait-for';

// One story, told through the screens alone: nothing here is arranged behind the app's back.

async function invite(owner: Phone, email: string) {
  await owner.tap('Switch organization or space');
  await owner.tap('Members and spaces');
  await owner.tap('Invite people');
  await owner.type('E-mail addresses', email);
  await owner.tap('Send 1 invitation');
  await owner.see(/^Invited/);
  await owner.tap('Back');
}

async function recordAndShare(owner: Phone) {
  await owner.tap('General');
  film(owner, { sound: 'flite=text=The new page is ready for review:voice=rms,adelay=8000' });
  await openRecorder(owner, 'Screen');
  await recordFor(owner, 20);
  await owner.tap('Stop');
  await owner.tap('Rename');
  await owner.type('Title', 'Billing demo');
  await owner.tap('Save');
  await owner.tap('Copy link');
  return owner.ports.clipboard.text;
}

async function askAt12Seconds(member: Phone) {
  await member.tap(/^Inbox/);
  await member.tap(/Olive Owner shared a recording/);
  await videoLoaded(member);
  await member.ports.video.playTo(12_000);
  await member.type('Comment at 0:12', 'Does it handle refunds?');
  await member.tap('Send');
  await member.see('Comment by Max Member');
}

async function answer(owner: Phone) {
  await owner.tap('Comments');
  await owner.tap('Reply to Max Member');
  await owner.type('Replying to Max Member', 'From Friday.');
  await owner.tap('Send');
  await owner.see('Reply by Olive Owner');
  await owner.tap('Details');
}

async function trimFiveSeconds(owner: Phone) {
  await owner.tap('Edit');
  await adjust(owner, 'Trim start', 5);
  await owner.tap('Save');
  await owner.see('Copy link');
  await owner.tap('Back');
}

async function searchTheSpace(member: Phone, words: string) {
  await member.tap('Back');
  await member.tap('Library');
  await member.tap('General');
  await member.tap('Search');
  await member.type('Titles and spoken words', words);
}

async function remove(owner: Phone, name: string) {
  await owner.tap('Switch organization or space');
  await owner.tap('Members and spaces');
  await owner.tap(`Remove ${name}`);
  await owner.tap('Remove');
  await owner.seeNo(name);
  await owner.tap('Back');
}

async function deleteAccount(phone: Phone) {
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');
  await phone.see('Send code');
}

test('a team’s week, from signing up to deleting an account, has no dead end', async () => {
  const [owner, member] = [await aPhone(), await aPhone()];
  const membersEmail = uniqueEmail();

  await signUp(owner, uniqueEmail(), 'Olive Owner');
  await invite(owner, membersEmail);
  await signUp(member, membersEmail, 'Max Member');
  await member.tap('Accept');
  await member.see('General');

  const link = await recordAndShare(owner);
  expect((await visitLink(link, { until: 'video' })).text).toContain('Billing demo');

  await askAt12Seconds(member);
  await answer(owner);
  await member.see('From Friday.');

  await trimFiveSeconds(owner);
  await member.see('Comment marker at 0:07');

  await member.tap('Transcript');
  await member.see(/review/i, 90_000);
  await searchTheSpace(member, 'review');
  await member.see(/Said at 0:0[23]/);

  await remove(owner, 'Max Member');
  await member.seeNo('General');

  await deleteAccount(owner);
  await waitFor(async () => (await visitLink(link)).shows === 'notFound');
}, 300_000);
