import type { Firestore } from 'firebase-admin/firestore';
import { collectionAt, type Collection } from '../core/collections';

/**
 * `deletedRecordings/{recordingId}`. It keeps a phone that missed the deletion from making the
 * recording again, and says nothing of whose it was.
 */
interface Tombstone {
  /** False while some of its media or documents may be left. */
  erased: boolean;
}

export const tombstones = (db: Firestore): Collection<Tombstone> =>
  collectionAt(db, 'deletedRecordings');
