import { MAX_INVITATIONS_AT_ONCE } from '@showfinch/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import { refusalOf } from '../../../../../dev/testing/api';
import { aTeam } from '../../../../../dev/testing/builders';
import { mailTo } from '../../../../../dev/testing/mail';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { aUser, uniqueEmail } from '../../../../../dev/testing/users';
import { invitations, users } from '../../core/collections';
import { spend } from '../../core/rate-limit';
import { Refusal } from '../../core/refusal';
import { INVITATIONS } from '../invitations';
import { membershipOf } from '../membership';

const server = isolatedServer();
let team, guest;

beforeEach(async () => {
  [team, guest] = await Promise.all([aTeam(server), aUser(server)]);
});

const invite = (emails) =>
  callOn(server, 'inviteMembers', { orgId: team.orgId, emails }, team.owner);
const answer = (invitationId, accept, user = guest) =>
  callOn(server, 'answerInvitation', { invitationId, accept }, user);
const pending = async () =>
  (await invitations(server.db).where('orgId', '==', team.orgId).get()).docs;
const roleOfGuest = async () =>
  (await membershipOf(server.db, team.orgId, guest.uid).get()).get('role');

async function anInvitation() {
  await invite([guest.email]);
  return (await pending())[0].id;
}

test('an invitation is mailed once, however the address was typed', async () => {
  await invite([guest.email, ` ${guest.email.toUpperCase()} `]);

  expect(await mailTo(guest.email)).toMatchObject([
    { subject: 'Olive Owner invited you to Sample Team on Showfinch' },
  ]);
});

test('a name with markup and line breaks stays one line of text in the mail', async () => {
  team = await aTeam(server, '<b>"A"</b>\r\nBcc: more');

  await invite([guest.email]);

  const [{ subject, text }] = await mailTo(guest.email);
  expect(subject).toBe('Olive Owner invited you to <b>"A"</b> Bcc: more on Showfinch');
  expect(text).toContain(subject);
});

test('a member is not invited', async () => {
  await invite([team.member.email]);

  expect(await pending()).toHaveLength(0);
});

test('inviting an address again leaves it one invitation', async () => {
  await invite([guest.email]);

  await invite([guest.email]);

  expect(await pending()).toHaveLength(1);
});

test('accepting makes a member', async () => {
  await answer(await anInvitation(), true);

  expect(await roleOfGuest()).toBe('member');
});

test('declining ends the invitation without joining', async () => {
  await answer(await anInvitation(), false);

  expect(await pending()).toHaveLength(0);
  expect(await roleOfGuest()).toBeUndefined();
});

test("nobody accepts another person's invitation", async () => {
  const accepting = answer(await anInvitation(), true, await aUser(server));

  expect(await refusalOf(accepting)).toBe('notFound');
});

test("a withdrawn invitation can't be accepted", async () => {
  const invitationId = await anInvitation();

  await callOn(server, 'withdrawInvitation', { invitationId }, team.owner);

  expect(await refusalOf(answer(invitationId, true))).toBe('notFound');
});

test("an expired invitation can't be accepted", async () => {
  const invitationId = await anInvitation();
  await invitations(server.db)
    .doc(invitationId)
    .update({ expiresAt: Timestamp.fromMillis(0) });

  expect(await refusalOf(answer(invitationId, true))).toBe('notFound');
});

test('a member may not withdraw an invitation', async () => {
  const request = { invitationId: await anInvitation() };

  expect(await refusalOf(callOn(server, 'withdrawInvitation', request, team.member))).toBe(
    'notOwner',
  );
});

test('one mistyped address refuses the whole list', async () => {
  expect(await refusalOf(invite([guest.email, 'sam@']))).toBe('invalidEmail');
});

test('a mailbox that does not exist is reported, and the others are invited', async () => {
  const unknown = uniqueEmail();
  jest.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Refusal('invalidEmail'));

  expect(await invite([unknown, guest.email])).toEqual({ undeliverable: [unknown] });
  expect((await pending()).map((invitation) => invitation.get('email'))).toEqual([guest.email]);
});

test('too long a list is refused by name', async () => {
  const emails = Array.from({ length: MAX_INVITATIONS_AT_ONCE + 1 }, uniqueEmail);

  expect(await refusalOf(invite(emails))).toBe('tooManyInvitations');
});

test("each address counts against the day's allowance", async () => {
  await spend(server.db, INVITATIONS, team.owner.uid, INVITATIONS.uses - 1);

  expect(await refusalOf(invite([uniqueEmail(), uniqueEmail()]))).toBe('tooManyRequests');
});

test('a mail server that is down costs none of the allowance', async () => {
  await spend(server.db, INVITATIONS, team.owner.uid, INVITATIONS.uses - 1);
  jest.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('The mail server is down'));
  await expect(invite([guest.email])).rejects.toThrow('down');

  await invite([guest.email]);

  expect(await mailTo(guest.email)).toHaveLength(1);
});

test('an organization deleted while its invitations are being mailed leaves none', async () => {
  const deleteIt = () => callOn(server, 'deleteOrganization', { orgId: team.orgId }, team.owner);
  jest.spyOn(server.mailer, 'send').mockImplementationOnce(deleteIt);

  await refusalOf(invite([guest.email, uniqueEmail()]));

  expect(await pending()).toHaveLength(0);
});

test("an invitation from an account that is being deleted can't be accepted", async () => {
  const invitationId = await anInvitation();
  await users(server.db).doc(team.owner.uid).delete();

  expect(await refusalOf(answer(invitationId, true))).toBe('notFound');
});
