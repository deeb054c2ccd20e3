import type { Recording, TranscriptLine } from '@showfinch/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import {
  collectionAt,
  insightsOf,
  recordings,
  type Collection,
  type Doc,
} from '../core/collections';
import type { DocumentChange } from '../core/define';
import type { Server } from '../core/server';
import { spokenTerms, titleTerms } from './terms';

/** Firestore allows a document 40,000 index entries, and a term may take two. */
const MOST_TERMS = 19_000;
const END_OF_TIME_MS = 9_999_999_999_999;
const INDEXED_FIELDS = ['title', 'spaceId', 'version', 'insightsState'] as const;

/**
 * Terms are a map's keys, not an array's items: a query may name one item of an array, but any
 * number of keys. So Firestore itself finds the recordings that have all of a query's words.
 */
type Terms = Record<string, true>;

/** `searchIndex/{id}`. Such a query comes back in the order of ids, so an id sorts newest first. */
interface SearchEntry {
  id: string;
  recordingId: string;
  ownerId: string;
  spaceId: string | null;
  inTitle: Terms;
  anywhere: Terms;
}

export const searchIndex = (db: Firestore): Collection<SearchEntry> =>
  collectionAt(db, 'searchIndex');

export function searchEntryOf(
  recordingId: string,
  { ownerId, spaceId, title, createdAt }: Doc<Recording>,
  transcript: readonly TranscriptLine[],
): SearchEntry {
  const spoken = transcript.flatMap(({ text }) => spokenTerms(text));
  return {
    id: `${END_OF_TIME_MS - createdAt.toMillis()}_${recordingId}`,
    recordingId,
    ownerId,
    spaceId,
    inTitle: asKeys(titleTerms(title)),
    anywhere: asKeys([...titleTerms(title), ...spoken]),
  };
}

/** Passes over the many writes that change nothing of an entry, such as a new view count. */
export async function indexRecording(
  { db }: Server,
  { id, before, after }: DocumentChange<Recording>,
): Promise<void> {
  if (INDEXED_FIELDS.some((field) => before?.[field] !== after?.[field])) {
    await updateSearchEntry(db, id);
  }
}

/** Makes the entry match the recording as it is now, and removes it if the recording is gone. */
export async function updateSearchEntry(db: Firestore, recordingId: string): Promise<void> {
  const currentId = await db.runTransaction(async (transaction) => {
    const recording = (await transaction.get(recordings(db).doc(recordingId))).data();
    if (!recording) return null;
    const insights = (await transaction.get(insightsOf(db, recordingId))).data();
    const { id, ...entry } = searchEntryOf(recordingId, recording, insights?.transcript ?? []);
    transaction.set(searchIndex(db).doc(id), entry);
    return id;
  });

  const { docs } = await searchIndex(db).where('recordingId', '==', recordingId).select().get();
  await Promise.all(docs.filter(({ id }) => id !== currentId).map(({ ref }) => ref.delete()));
}

function asKeys(terms: readonly string[]): Terms {
  return Object.fromEntries([...new Set(terms)].slice(0, MOST_TERMS).map((term) => [term, true]));
}
