import { aComment, aReaction } from '../../../../../../dev/testing/activity';
import { call } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aRecording, aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { aUser } from '../../../../../../dev/testing/users';

const server = localServer();

async function anOwnerOnStats() {
  const { orgId, spaceId, owner, member } = await aTeam(server);
  const demo = await aRecording(server, owner, { orgId, spaceId, title: 'Demo', viewCount: 7 });
  await aRecording(server, owner, { title: 'Draft', viewCount: 2 });
  await aRecording(server, member, { orgId, spaceId, title: 'Retro', viewCount: 30 });
  const phone = await aPhone(owner);
  await phone.tap('Stats');
  await phone.see('9 views');
  return { phone, demo, member };
}

test('someone with no recordings is invited to record', async () => {
  const phone = await aPhone(await aUser(server));

  await phone.tap('Stats');

  expect(await phone.see('No stats yet')).toBeOnTheScreen();
});

test('recordings are listed most viewed first', async () => {
  const { phone } = await anOwnerOnStats();

  expect(phone.texts.filter((text) => /^(Demo|Draft|Retro)$/.test(text))).toEqual([
    'Demo',
    'Draft',
  ]);
});

test('the totals follow the current context', async () => {
  const { phone } = await anOwnerOnStats();

  await phone.tap('General');

  expect(await phone.see('37 views')).toBeOnTheScreen();
});

test('a new view is in the totals on the next visit', async () => {
  const { phone, demo, member } = await anOwnerOnStats();
  await phone.tap('Library');
  await call('countView', { shareSlug: demo.shareSlug }, member);

  await phone.tap('Stats');

  expect(await phone.see('10 views')).toBeOnTheScreen();
});

test('a new view is in the totals when the app comes back to the front', async () => {
  const { phone, demo, member } = await anOwnerOnStats();
  await call('countView', { shareSlug: demo.shareSlug }, member);

  phone.ports.foreground.enter();

  expect(await phone.see('10 views')).toBeOnTheScreen();
});

test("a teammate's comment and reaction reach the recording's counts", async () => {
  const { phone, demo, member } = await anOwnerOnStats();

  await aComment(server, demo.id, member);
  await aReaction(server, demo.id, member);

  expect(await phone.see('Demo, 7 views, 1 comment, 1 reaction')).toBeOnTheScreen();
});

test('tapping a recording shows its own stats', async () => {
  const { phone } = await anOwnerOnStats();

  await phone.tap(/^Demo,/);

  expect(await phone.see('7 views')).toBeOnTheScreen();
});
