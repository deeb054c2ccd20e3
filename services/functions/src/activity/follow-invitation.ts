import type { Invitation, User } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { invitations, users } from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { itemAbout } from './inbox';

export async function followInvitation(
  { db }: Server,
  { id, before, after }: DocumentChange<Invitation>,
): Promise<void> {
  const invitation = after ?? before;
  if (!invitation) return;
  const [invitee] = (await users(db).where('email', '==', invitation.email).get()).docs;
  if (invitee) await mirror(db, id, invitee.id);
}

/** Someone who was invited before they had an account finds the invitation waiting. */
export async function followNewUser(
  { db }: Server,
  { id, before, after }: DocumentChange<User>,
): Promise<void> {
  if (before || !after) return;
  const { docs } = await invitations(db).where('email', '==', after.email).get();
  await Promise.all(docs.map((invitation) => mirror(db, invitation.id, id)));
}

/** Makes the invitee's inbox show the invitation as it is now, or not at all. */
async function mirror(db: Firestore, invitationId: string, inviteeId: string): Promise<void> {
  const invitationRef = invitations(db).doc(invitationId);
  const itemRef = itemAbout(db, inviteeId, invitationRef.path);

  await db.runTransaction(async (transaction) => {
    const invitation = (await transaction.get(invitationRef)).data();
    const invitee = await transaction.get(users(db).doc(inviteeId));
    const earlier = (await transaction.get(itemRef)).data();
    if (!invitation || !invitee.exists) {
      transaction.delete(itemRef);
    } else {
      transaction.set(itemRef, {
        kind: 'invitation',
        invitationId,
        orgName: invitation.orgName,
        actorId: invitation.inviterId,
        actorName: invitation.inviterName,
        // An invitation that is sent again is news again.
        read: earlier?.createdAt.isEqual(invitation.createdAt) ? earlier.read : false,
        createdAt: invitation.createdAt,
        expiresAt: invitation.expiresAt,
      });
    }
  });
}
