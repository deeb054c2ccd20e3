import type { Membership, RequestOf, ResponseOf } from '@showfinch/contracts';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { withdrawTeamItems } from '../activity/inbox';
import type { Caller } from '../core/caller';
import {
  invitations,
  memberships,
  organizations,
  spaces,
  users,
  type Doc,
} from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { deleteEach, writeEach } from '../core/write-each';
import { foundOrganization } from './found-organization';
import { endMembership } from './members';
import { membershipOf, requireOwner } from './membership';
import { endSharing } from './shared-recordings';
import { closeSpace } from './spaces';

export function createOrganization(
  { db }: Server,
  caller: Caller,
  { name }: RequestOf<'createOrganization'>,
): Promise<ResponseOf<'createOrganization'>> {
  return foundOrganization(db, caller, name);
}

export async function renameOrganization(
  { db }: Server,
  { uid }: Caller,
  { orgId, name }: RequestOf<'renameOrganization'>,
): Promise<void> {
  await requireOwner(db, orgId, uid);
  await organizations(db).doc(orgId).update({ name });
  await writeEach(invitations(db).where('orgId', '==', orgId), (transaction, { ref }) =>
    transaction.update(ref, { orgName: name }),
  );
}

export function transferOrganization(
  { db }: Server,
  { uid }: Caller,
  { orgId, userId }: RequestOf<'transferOrganization'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await requireOwner(db, orgId, uid, transaction);
    const successor = await transaction.get(membershipOf(db, orgId, userId));
    // An account that is being deleted would take the organization with it.
    const account = await transaction.get(users(db).doc(userId));
    if (!successor.exists || !account.exists) throw new Refusal('notFound');
    transaction.update(membershipOf(db, orgId, uid), { role: 'member' });
    transaction.update(successor.ref, { role: 'owner' });
  });
}

export async function deleteOrganization(
  { db }: Server,
  { uid }: Caller,
  { orgId }: RequestOf<'deleteOrganization'>,
): Promise<void> {
  await requireOwner(db, orgId, uid);
  await closeOrganization(db, orgId, uid);
}

/** The owner's membership goes last, so that they can repeat an interrupted call. */
export async function closeOrganization(
  db: Firestore,
  orgId: string,
  ownerId: string,
): Promise<void> {
  await deleteEach(invitations(db).where('orgId', '==', orgId));
  const { docs: orgSpaces } = await spaces(db).where('orgId', '==', orgId).get();
  for (const { id } of orgSpaces) await closeSpace(db, orgId, id);
  const { docs: others } = await otherMembers(db, orgId).get();
  for (const member of others) await endMembership(db, orgId, member.data().userId);
  await withdrawTeamItems(db, orgId, ownerId);
  await endSharing(db, { orgId }, () =>
    db
      .batch()
      .delete(organizations(db).doc(orgId))
      .delete(membershipOf(db, orgId, ownerId))
      .commit(),
  );
}

/** Everyone in an organization but its owner. */
export function otherMembers(db: Firestore, orgId: string): Query<Doc<Membership>> {
  return memberships(db).where('orgId', '==', orgId).where('role', '==', 'member');
}
