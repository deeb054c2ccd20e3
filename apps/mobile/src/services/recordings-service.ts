import {
  MAX_THUMBNAILS_PER_SIGNING,
  type LibraryContext,
  type OpenedRecording,
  type Recording,
  type SharingChange,
} from '@showfinch/contracts';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { batched } from '../utils/batch';
import type { Backend } from './backend';
import { call } from './call';
import { liveDocument, liveQuery, type Live } from './live';
import { write } from './write';

interface LibraryView {
  uid: string;
  context: LibraryContext;
  /** Null shows every folder. */
  folderId: string | null;
  count: number;
}

/** A space's recordings, or in My Caps all that the user owns. */
export function recordingsIn({ db }: Backend, uid: string, context: LibraryContext): Query {
  const recordings = collection(db, 'recordings');
  const { orgId, spaceId } = context;
  return spaceId
    ? query(recordings, where('orgId', '==', orgId), where('spaceId', '==', spaceId))
    : query(recordings, where('ownerId', '==', uid));
}

export function liveLibrary(backend: Backend, view: LibraryView): Live<Recording[]> {
  const all = recordingsIn(backend, view.uid, view.context);
  const shown = view.folderId ? query(all, where('folderId', '==', view.folderId)) : all;
  return liveQuery(query(shown, orderBy('createdAt', 'desc'), limit(view.count)));
}

export function liveRecording({ db }: Backend, recordingId: string): Live<Recording | null> {
  return liveDocument(doc(db, 'recordings', recordingId));
}

export function updateRecording(
  backend: Backend,
  recordingId: string,
  change: Pick<Recording, 'title'> | Pick<Recording, 'folderId'>,
): Promise<void> {
  const fields = { ...change, updatedAt: serverTimestamp() };
  const reference = doc(backend.db, 'recordings', recordingId);
  return write(backend, (changes) => changes.update(reference, fields));
}

export function setSharing(
  backend: Backend,
  recordingId: string,
  change: SharingChange,
): Promise<void> {
  return call(backend, 'setSharing', { recordingId, ...change });
}

export async function deleteRecording(backend: Backend, recordingId: string): Promise<void> {
  await call(backend, 'deleteRecording', { recordingId });
}

export function openRecording(
  backend: Backend,
  shareSlug: string,
  password?: string,
): Promise<OpenedRecording> {
  return call(backend, 'openRecording', password ? { shareSlug, password } : { shareSlug });
}

export type ThumbnailSigner = (recordingId: string) => Promise<string | null>;

/** The cards that appear together share one call. */
export function createThumbnailSigner(backend: Backend): ThumbnailSigner {
  return batched(MAX_THUMBNAILS_PER_SIGNING, async (recordingIds) => {
    const { urls } = await call(backend, 'signThumbnails', { recordingIds });
    return urls;
  });
}
