import type { InboxItem, RecordingNews } from '@showfinch/contracts';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { recordings, users, type Doc } from '../core/collections';
import { read } from '../core/read';
import { roleOf } from '../sharing/access';
import { isMember } from '../teams/membership';
import { daysFromNow } from './days';
import { itemAbout } from './inbox';

const INBOX_DAYS = 90;

type Told = 'kind' | 'recordingId' | 'actorId' | 'commentId' | 'timestampMs' | 'excerpt';

export interface News extends Pick<RecordingNews, Told> {
  /** The recording, comment or reaction that it tells of. */
  subject: DocumentReference;
  /** A reader has one item for each topic. */
  topic: string;
  /** Whether it takes the place of the topic's earlier item. By default that one stays. */
  replaces?: (earlier: Doc<InboxItem>) => boolean;
}

/**
 * Puts news of a recording in a reader's inbox. A trigger may run long after its event, so all that
 * the item rests on is read again in the transaction that writes it.
 */
export async function tell(db: Firestore, readerId: string, news: News): Promise<void> {
  const { subject, topic, replaces, ...told } = news;
  if (readerId === told.actorId) return;
  const itemRef = itemAbout(db, readerId, topic);

  await db.runTransaction(async (transaction) => {
    const [earlier, source, recording, actor, reader] = await Promise.all([
      read(itemRef, transaction),
      read(subject, transaction),
      read(recordings(db).doc(told.recordingId), transaction),
      read(users(db).doc(told.actorId), transaction),
      read(users(db).doc(readerId), transaction),
    ]);
    if (earlier && !replaces?.(earlier)) return;
    if (!source || source.deleted || !recording || !actor || !reader) return;

    const inOrganization = await isMember(db, recording.orgId, readerId, transaction);
    const role = roleOf(recording, readerId, inOrganization);
    if (role === 'guest') return;

    transaction.set(itemRef, {
      ...told,
      actorName: actor.displayName,
      recordingTitle: recording.title,
      orgId: role === 'owner' ? null : recording.orgId,
      read: false,
      createdAt: Timestamp.now(),
      expiresAt: daysFromNow(INBOX_DAYS),
    });
  });
}
