import { toVersionTime, type InboxItem, type Recording } from '@showfinch/contracts';
import {
  collection,
  doc,
  getDoc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { AppError } from '../utils/app-error';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';
import { fromSnapshot, liveQuery, type Live } from './live';
import { write } from './write';

/** The badge counts no further, so that it reads few documents however much is unread. */
const MOST_UNREAD_COUNTED = 10;

interface Moment {
  recording: Recording;
  /** A time in the recording's current version. News of the whole recording has none. */
  startMs?: number;
}

function inboxOf({ db }: Backend, uid: string): CollectionReference {
  return collection(db, 'users', uid, 'inbox');
}

function unreadOf(backend: Backend, uid: string): Query {
  return query(inboxOf(backend, uid), where('read', '==', false));
}

export function liveInbox(backend: Backend, uid: string, count: number): Live<InboxItem[]> {
  return liveQuery(query(inboxOf(backend, uid), orderBy('createdAt', 'desc'), limit(count)));
}

export function liveUnread(backend: Backend, uid: string): Live<InboxItem[]> {
  return liveQuery(query(unreadOf(backend, uid), limit(MOST_UNREAD_COUNTED)));
}

export async function markAllRead(backend: Backend, uid: string): Promise<void> {
  const unread = await getDocsFromServer(unreadOf(backend, uid)).catch(rethrow);
  await write(backend, (changes) =>
    unread.forEach(({ ref }) => changes.update(ref, { read: true })),
  );
}

/** Marks an item as read, and finds the moment that it tells of. An invitation has none. */
export async function openItem(
  backend: Backend,
  uid: string,
  itemId: string,
): Promise<Moment | null> {
  const itemRef = doc(inboxOf(backend, uid), itemId);
  const item = await readDocument<InboxItem>(itemRef);
  // Opening does not wait for the mark. If that fails, the item just stays unread.
  write(backend, (changes) => changes.update(itemRef, { read: true })).catch(() => undefined);
  if (item.kind === 'invitation') return null;
  const recording = await readDocument<Recording>(doc(backend.db, 'recordings', item.recordingId));
  if (item.kind === 'video') return { recording };
  return { recording, startMs: toVersionTime(recording.keptRanges, item.timestampMs) };
}

async function readDocument<Document>(reference: DocumentReference): Promise<Document> {
  const found = await getDoc(reference).catch(rethrow);
  if (!found.exists()) throw new AppError('notFound');
  return fromSnapshot<Document>(found);
}
