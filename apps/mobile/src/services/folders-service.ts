import type { Folder, LibraryContext } from '@showfinch/contracts';
import {
  addDoc,
  collection,
  doc,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { call } from './call';
import { rethrow } from './firebase-errors';
import { liveQuery, type Live } from './live';

export function liveFolders({ db }: Backend, uid: string, context: LibraryContext): Live<Folder[]> {
  const { orgId, spaceId } = context;
  const readable = spaceId ? where('orgId', '==', orgId) : where('ownerId', '==', uid);
  return liveQuery(query(collection(db, 'folders'), readable, where('spaceId', '==', spaceId)));
}

/** Gives the new folder's id. */
export async function createFolder(
  { db }: Backend,
  ownerId: string,
  { orgId, spaceId }: LibraryContext,
  name: string,
): Promise<string> {
  const place = { orgId: spaceId ? orgId : null, spaceId };
  const folder = { ...place, ownerId, name, createdAt: serverTimestamp() };
  const { id } = await addDoc(collection(db, 'folders'), folder).catch(rethrow);
  return id;
}

export function renameFolder({ db }: Backend, folderId: string, name: string): Promise<void> {
  return updateDoc(doc(db, 'folders', folderId), { name }).catch(rethrow);
}

export async function deleteFolder(backend: Backend, folderId: string): Promise<void> {
  await call(backend, 'deleteFolder', { folderId });
}
