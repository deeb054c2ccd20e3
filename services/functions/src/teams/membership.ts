import { membershipId, type LibraryContext, type Membership } from '@showfinch/contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { memberships, spaces, type Ref } from '../core/collections';
import { read } from '../core/read';
import { Refusal } from '../core/refusal';

export function membershipOf(db: Firestore, orgId: string, uid: string): Ref<Membership> {
  return memberships(db).doc(membershipId(orgId, uid));
}

export async function isMember(
  db: Firestore,
  orgId: string | null,
  uid: string,
  transaction?: Transaction,
): Promise<boolean> {
  return orgId !== null && (await read(membershipOf(db, orgId, uid), transaction)) !== undefined;
}

/** Refuses anyone but the organization's owner. In a transaction, the answer holds until it ends. */
export async function requireOwner(
  db: Firestore,
  orgId: string,
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const membership = await read(membershipOf(db, orgId, uid), transaction);
  if (!membership) throw new Refusal('notMember');
  if (membership.role !== 'owner') throw new Refusal('notOwner');
}

/** The organization of a space, or null if the space is gone or the user is not in it. */
export async function orgOfJoinedSpace(
  db: Firestore,
  spaceId: string,
  uid: string,
  transaction?: Transaction,
): Promise<string | null> {
  const space = await read(spaces(db).doc(spaceId), transaction);
  return space && (await isMember(db, space.orgId, uid, transaction)) ? space.orgId : null;
}

/** As much of a context as the user still belongs to. Without its space, that is My Caps. */
export async function resolveContext(
  db: Firestore,
  { orgId, spaceId }: LibraryContext,
  uid: string,
  transaction?: Transaction,
): Promise<LibraryContext> {
  const orgOfSpace = spaceId && (await orgOfJoinedSpace(db, spaceId, uid, transaction));
  if (orgOfSpace) return { orgId: orgOfSpace, spaceId };
  return { orgId: (await isMember(db, orgId, uid, transaction)) ? orgId : null, spaceId: null };
}
