import type { Folder } from '@showfinch/contracts';
import { folders, type Doc } from '@showfinch/functions/src/core/collections';
import type { Server } from '@showfinch/functions/src/core/server';
import { Timestamp } from 'firebase-admin/firestore';

/** A folder in its owner's My Caps. Gives its id. */
export async function aFolder(
  { db }: Server,
  owner: { uid: string },
  fields: Partial<Doc<Folder>> = {},
): Promise<string> {
  const defaults = { orgId: null, spaceId: null, name: 'Demos', createdAt: Timestamp.now() };
  return (await folders(db).add({ ...defaults, ownerId: owner.uid, ...fields })).id;
}
