import type { Folder, LibraryContext } from '@showfinch/contracts';
import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { liveQuery, type Live } from './live';
import { write } from './write';

export function liveFolders({ db }: Backend, uid: string, context: LibraryContext): Live<Folder[]> {
  const { orgId, spaceId } = context;
  const readable = spaceId ? where('orgId', '==', orgId) : where('ownerId', '==', uid);
  return liveQuery(query(collection(db, 'folders'), readable, where('spaceId', '==', spaceId)));
}

/** Gives the new folder's id. */
export async function createFolder(
  backend: Backend,
  ownerId: string,
  { orgId, spaceId }: LibraryContext,
  name: string,
): Promise<string> {
  const place = { orgId: spaceId ? orgId : null, spaceId };
  const folder = { ...place, ownerId, name, createdAt: serverTimestamp() };
  const reference = doc(collection(backend.db, 'folders'));
  await write(backend, (changes) => changes.set(reference, folder));
  return reference.id;
}

export function renameFolder(backend: Backend, folderId: string, name: string): Promise<void> {
  const reference = doc(backend.db, 'folders', folderId);
  return write(backend, (changes) => changes.update(reference, { name }));
}

export async function deleteFolder(backend: Backend, folderId: string): Promise<void> {
  await call(backend, 'deleteFolder', { folderId });
}
