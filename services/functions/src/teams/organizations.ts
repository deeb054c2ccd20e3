import type { RequestOf, ResponseOf } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { withdrawTeamItems } from '../activity/inbox';
import type { Caller } from '../core/caller';
import { invitations, memberships, organizations, spaces } from '../core/collections';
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
    if (!successor.exists) throw new Refusal('notFound');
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
  for (const userId of await otherMembers(db, orgId)) await endMembership(db, orgId, userId);
  await withdrawTeamItems(db, orgId, ownerId);
  await endSharing(db, { orgId }, () =>
    db
      .batch()
      .delete(organizations(db).doc(orgId))
      .delete(membershipOf(db, orgId, ownerId))
      .commit(),
  );
}

/** The ids of everyone in an organization but its owner. */
export async function otherMembers(db: Firestore, orgId: string): Promise<string[]> {
  const others = memberships(db).where('orgId', '==', orgId).where('role', '==', 'member');
  return (await others.get()).docs.map((membership) => membership.data().userId);
}
