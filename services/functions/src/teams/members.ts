import type { RequestOf } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { withdrawTeamItems } from '../activity/inbox';
import type { Caller } from '../core/caller';
import { folders, memberships } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { writeEach } from '../core/write-each';
import { membershipOf, requireOwner } from './membership';
import { endSharing } from './shared-recordings';

export function leaveOrganization(
  { db }: Server,
  { uid }: Caller,
  { orgId }: RequestOf<'leaveOrganization'>,
): Promise<void> {
  return releaseMember(db, orgId, uid);
}

export async function removeMember(
  { db }: Server,
  { uid }: Caller,
  { orgId, userId }: RequestOf<'removeMember'>,
): Promise<void> {
  await requireOwner(db, orgId, uid);
  await releaseMember(db, orgId, userId);
}

/** Takes anyone but its owner out of an organization that goes on without them. */
export async function releaseMember(db: Firestore, orgId: string, userId: string): Promise<void> {
  const membership = (await membershipOf(db, orgId, userId).get()).data();
  if (!membership) throw new Refusal('notMember');
  if (membership.role === 'owner') throw new Refusal('ownsOrganization');
  await handOverFolders(db, orgId, userId);
  await endMembership(db, orgId, userId);
}

export async function endMembership(db: Firestore, orgId: string, userId: string): Promise<void> {
  await endSharing(db, { orgId, userId }, () => membershipOf(db, orgId, userId).delete());
  await withdrawTeamItems(db, orgId, userId);
}

/** A leaver's folders may hold teammates' recordings, so they pass to the organization's owner. */
async function handOverFolders(db: Firestore, orgId: string, userId: string): Promise<void> {
  const owners = memberships(db).where('orgId', '==', orgId).where('role', '==', 'owner');
  const [owner] = (await owners.get()).docs;
  if (!owner) return;
  await writeEach(
    folders(db).where('orgId', '==', orgId).where('ownerId', '==', userId),
    (transaction, { ref }) => transaction.update(ref, { ownerId: owner.data().userId }),
  );
}
