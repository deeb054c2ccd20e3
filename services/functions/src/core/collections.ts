import type {
  Comment,
  Edit,
  Folder,
  InboxItem,
  Insights,
  Invitation,
  Membership,
  Organization,
  Reaction,
  Recording,
  Space,
  Stored,
  User,
} from '@showfinch/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

export type Doc<Document> = Stored<Document, Timestamp>;
export type Collection<Document> = CollectionReference<Doc<Document>, Doc<Document>>;
export type Ref<Document> = DocumentReference<Doc<Document>, Doc<Document>>;

/** A collection that only one subject uses is declared in that subject, with this. */
export function collectionAt<Document>(db: Firestore, path: string): Collection<Document> {
  return db.collection(path) as Collection<Document>;
}

export const users = (db: Firestore): Collection<User> => collectionAt(db, 'users');

export const organizations = (db: Firestore): Collection<Organization> =>
  collectionAt(db, 'organizations');

export const memberships = (db: Firestore): Collection<Membership> =>
  collectionAt(db, 'memberships');

export const spaces = (db: Firestore): Collection<Space> => collectionAt(db, 'spaces');

export const invitations = (db: Firestore): Collection<Invitation> =>
  collectionAt(db, 'invitations');

export const folders = (db: Firestore): Collection<Folder> => collectionAt(db, 'folders');

export const recordings = (db: Firestore): Collection<Recording> => collectionAt(db, 'recordings');

export const inboxOf = (db: Firestore, uid: string): Collection<InboxItem> =>
  collectionAt(db, `users/${uid}/inbox`);

export const commentsOf = (db: Firestore, recordingId: string): Collection<Comment> =>
  collectionAt(db, `recordings/${recordingId}/comments`);

export const reactionsOf = (db: Firestore, recordingId: string): Collection<Reaction> =>
  collectionAt(db, `recordings/${recordingId}/reactions`);

export const editsOf = (db: Firestore, recordingId: string): Collection<Edit> =>
  collectionAt(db, `recordings/${recordingId}/edits`);

export const insightsOf = (db: Firestore, recordingId: string): Ref<Insights> =>
  collectionAt<Insights>(db, `recordings/${recordingId}/insights`).doc('current');
