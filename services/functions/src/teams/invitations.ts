import type { Invitation } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { invitations, type Doc } from '../core/collections';

/** Firestore removes an expired invitation up to a day late. */
function isPending(invitation: Doc<Invitation>): boolean {
  return invitation.expiresAt.toMillis() > Date.now();
}

export async function hasPendingInvitation(db: Firestore, email: string): Promise<boolean> {
  const { docs } = await invitations(db).where('email', '==', email).get();
  return docs.some((invitation) => isPending(invitation.data()));
}
