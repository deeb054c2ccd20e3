import {
  INVITATION_LIFETIME_DAYS,
  type Invitation,
  type RequestOf,
  type ResponseOf,
} from '@showfinch/contracts';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { daysFromNow } from '../activity/days';
import type { Caller } from '../core/caller';
import { invitations, memberships, organizations, users, type Doc } from '../core/collections';
import { sha256 } from '../core/digest';
import { refund, spend, type RateLimit } from '../core/rate-limit';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { newMembership } from './found-organization';
import { invitationMail } from './invitation-mail';
import { membershipOf, requireOwner } from './membership';

export const INVITATIONS: RateLimit = {
  name: 'invitations',
  uses: 100,
  windowSeconds: 24 * 60 * 60,
};

/** Firestore removes an expired invitation up to a day late. */
function isPending(invitation: Doc<Invitation>): boolean {
  return invitation.expiresAt.toMillis() > Date.now();
}

export async function hasPendingInvitation(db: Firestore, email: string): Promise<boolean> {
  const { docs } = await invitations(db).where('email', '==', email).get();
  return docs.some((invitation) => isPending(invitation.data()));
}

/** Passes over members. Inviting an address again renews its invitation and mails it again. */
export async function inviteMembers(
  server: Server,
  caller: Caller,
  { orgId, emails }: RequestOf<'inviteMembers'>,
): Promise<ResponseOf<'inviteMembers'>> {
  const { db } = server;
  await requireOwner(db, orgId, caller.uid);
  const orgName = (await organizations(db).doc(orgId).get()).data()?.name;
  if (!orgName) throw new Refusal('notFound');
  const invitees = await withoutMembers(db, orgId, emails);
  await spend(db, INVITATIONS, caller.uid, invitees.length);

  const inviter = { inviterId: caller.uid, inviterName: caller.displayName || caller.email };
  const undeliverable: string[] = [];
  // One at a time, since mail servers turn away a burst of connections.
  for (const [tried, email] of invitees.entries()) {
    try {
      await invite(server, { orgId, orgName, email, ...inviter });
    } catch (error) {
      if (!(error instanceof Refusal && error.details.code === 'invalidEmail')) {
        const unsent = invitees.length - tried;
        await refund(db, INVITATIONS, caller.uid, unsent);
        throw error;
      }
      undeliverable.push(email);
    }
  }
  return { undeliverable };
}

async function invite(
  { db, mailer }: Server,
  invitation: Omit<Invitation, 'id' | 'createdAt' | 'expiresAt'>,
): Promise<void> {
  await mailer.send(invitationMail(invitation));
  const ref = invitations(db).doc(sha256(`${invitation.orgId}:${invitation.email}`));
  const expiresAt = daysFromNow(INVITATION_LIFETIME_DAYS);
  await db.runTransaction(async (transaction) => {
    // A long list takes a while to mail, and the organization may have been deleted meanwhile.
    await requireOwner(db, invitation.orgId, invitation.inviterId, transaction);
    transaction.set(ref, { ...invitation, createdAt: Timestamp.now(), expiresAt });
  });
}

async function withoutMembers(db: Firestore, orgId: string, emails: string[]): Promise<string[]> {
  const newcomers = new Set(emails);
  const members = await memberships(db).where('orgId', '==', orgId).get();
  members.forEach((member) => newcomers.delete(member.data().email));
  return [...newcomers];
}

export async function withdrawInvitation(
  { db }: Server,
  { uid }: Caller,
  { invitationId }: RequestOf<'withdrawInvitation'>,
): Promise<void> {
  const ref = invitations(db).doc(invitationId);
  const invitation = (await ref.get()).data();
  if (!invitation) throw new Refusal('notFound');
  await requireOwner(db, invitation.orgId, uid);
  await ref.delete();
}

export function answerInvitation(
  { db }: Server,
  caller: Caller,
  { invitationId, accept }: RequestOf<'answerInvitation'>,
): Promise<void> {
  const ref = invitations(db).doc(invitationId);
  return db.runTransaction(async (transaction) => {
    const invitation = (await transaction.get(ref)).data();
    if (invitation?.email !== caller.email || !isPending(invitation)) throw new Refusal('notFound');
    const { orgId, inviterId } = invitation;
    // Until an inviter's deletion is finished, their invitations lead to a team that is closing.
    if (!(await transaction.get(users(db).doc(inviterId))).exists) throw new Refusal('notFound');
    const membership = await transaction.get(membershipOf(db, orgId, caller.uid));
    if (accept && !membership.exists) {
      transaction.create(membership.ref, newMembership(orgId, caller, 'member'));
    }
    transaction.delete(ref);
  });
}
