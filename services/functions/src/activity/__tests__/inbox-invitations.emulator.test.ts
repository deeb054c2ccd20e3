import { Timestamp } from 'firebase-admin/firestore';
import { inboxItems } from '../../../../../dev/testing/activity';
import { aUser, uniqueEmail } from '../../../../../dev/testing/users';
import { invitations, users } from '../../core/collections';
import { daysFromNow } from '../days';
import { followInvitation, followNewUser } from '../follow-invitation';
import { change, creationOf, server } from './scene';

function anInvitation(email) {
  return invitations(server.db).add({
    email,
    orgId: 'acme',
    orgName: 'Acme',
    inviterId: 'olive',
    inviterName: 'Olive Owner',
    createdAt: Timestamp.now(),
    expiresAt: daysFromNow(7),
  });
}

test('an invitation reaches the inbox of its address', async () => {
  const invitee = await aUser(server);

  await followInvitation(server, await creationOf(await anInvitation(invitee.email)));

  expect(await inboxItems(server, invitee)).toMatchObject([
    { kind: 'invitation', orgName: 'Acme', actorName: 'Olive Owner' },
  ]);
});

test('a new account finds the invitation that was sent before it existed', async () => {
  const email = uniqueEmail();
  const invitation = await anInvitation(email);
  await followInvitation(server, await creationOf(invitation));
  const invitee = await aUser(server, { email });

  await followNewUser(server, await creationOf(users(server.db).doc(invitee.uid)));

  expect(await inboxItems(server, invitee)).toMatchObject([{ invitationId: invitation.id }]);
});

test('a withdrawn invitation stays out of the inbox when its creation is delivered again', async () => {
  const invitee = await aUser(server);
  const invitation = await anInvitation(invitee.email);
  const creation = await creationOf(invitation);
  await followInvitation(server, creation);

  await followInvitation(server, await change(invitation, null));
  await followInvitation(server, creation);

  expect(await inboxItems(server, invitee)).toEqual([]);
});

test("an invitation's item follows its organization's name", async () => {
  const invitee = await aUser(server);
  const invitation = await anInvitation(invitee.email);
  await followInvitation(server, await creationOf(invitation));

  await followInvitation(server, await change(invitation, { orgName: 'Acme Labs' }));

  expect(await inboxItems(server, invitee)).toMatchObject([{ orgName: 'Acme Labs' }]);
});
