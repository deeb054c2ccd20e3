import type { RequestOf, ResponseOf } from '@showfinch/contracts';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { folders, spaces } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { deleteEach } from '../core/write-each';
import { requireOwner } from './membership';
import { endSharing } from './shared-recordings';

export async function createSpace(
  { db }: Server,
  { uid }: Caller,
  { orgId, name }: RequestOf<'createSpace'>,
): Promise<ResponseOf<'createSpace'>> {
  await requireOwner(db, orgId, uid);
  const { id } = await spaces(db).add({ orgId, name, createdAt: Timestamp.now() });
  return { spaceId: id };
}

export async function renameSpace(
  { db }: Server,
  { uid }: Caller,
  { spaceId, name }: RequestOf<'renameSpace'>,
): Promise<void> {
  await requireOwner(db, await orgOfSpace(db, spaceId), uid);
  await spaces(db).doc(spaceId).update({ name });
}

export async function deleteSpace(
  { db }: Server,
  { uid }: Caller,
  { spaceId }: RequestOf<'deleteSpace'>,
): Promise<void> {
  const orgId = await orgOfSpace(db, spaceId);
  await requireOwner(db, orgId, uid);
  await closeSpace(db, orgId, spaceId);
}

export function closeSpace(db: Firestore, orgId: string, spaceId: string): Promise<void> {
  return endSharing(db, { orgId, spaceId }, async () => {
    await deleteEach(folders(db).where('spaceId', '==', spaceId));
    await spaces(db).doc(spaceId).delete();
  });
}

async function orgOfSpace(db: Firestore, spaceId: string): Promise<string> {
  const space = (await spaces(db).doc(spaceId).get()).data();
  if (!space) throw new Refusal('notFound');
  return space.orgId;
}
