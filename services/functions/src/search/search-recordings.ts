import {
  MAX_SEARCH_HITS,
  type RequestOf,
  type ResponseOf,
  type SearchHit,
  type TranscriptLine,
} from '@showfinch/contracts';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../core/caller';
import { insightsOf, recordings } from '../core/collections';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { orgOfJoinedSpace } from '../teams/membership';
import { searchIndex } from './search-index';
import { queryTerms, spokenTerms, titleTerms } from './terms';

/** Firestore limits a query's filters. The terms past these are checked on what it finds. */
const MOST_FILTERED_TERMS = 12;

/** A context, as the field that its recordings and their search entries have in common. */
interface Scope {
  field: 'ownerId' | 'spaceId';
  value: string;
}

export async function searchRecordings(
  { db }: Server,
  { uid }: Caller,
  { spaceId, query }: RequestOf<'searchRecordings'>,
): Promise<ResponseOf<'searchRecordings'>> {
  if (spaceId && !(await orgOfJoinedSpace(db, spaceId, uid))) throw new Refusal('notMember');
  const scope: Scope = spaceId
    ? { field: 'spaceId', value: spaceId }
    : { field: 'ownerId', value: uid };
  const terms = queryTerms(query);
  if (terms.length === 0) return { hits: [] };

  // Titles are asked for apart, so that an old one is not crowded out by newer speech.
  const found = await Promise.all([
    findRecordingIds(db, scope, 'inTitle', terms),
    findRecordingIds(db, scope, 'anywhere', terms),
  ]);
  const ids = [...new Set(found.flat())].slice(0, MAX_SEARCH_HITS);
  const hits = await Promise.all(ids.map((id) => confirmHit(db, scope, id, terms)));
  return { hits: hits.filter((hit) => hit !== null) };
}

async function findRecordingIds(
  db: Firestore,
  scope: Scope,
  place: 'inTitle' | 'anywhere',
  terms: readonly string[],
): Promise<string[]> {
  let query = searchIndex(db).where(scope.field, '==', scope.value);
  for (const term of terms.slice(0, MOST_FILTERED_TERMS)) {
    query = query.where(new FieldPath(place, term), '==', true);
  }
  const { docs } = await query.select('recordingId').limit(MAX_SEARCH_HITS).get();
  return docs.map((entry) => entry.get('recordingId') as string);
}

/** The index trails a change by a moment, so the recording as it is now has the last word. */
async function confirmHit(
  db: Firestore,
  scope: Scope,
  id: string,
  terms: readonly string[],
): Promise<SearchHit | null> {
  const stored = (await recordings(db).doc(id).get()).data();
  if (!stored || stored[scope.field] !== scope.value) return null;
  const times = { createdAt: stored.createdAt.toMillis(), updatedAt: stored.updatedAt.toMillis() };
  const recording = { id, ...stored, ...times };

  const inTitle = new Set(titleTerms(recording.title));
  const toHear = terms.filter((term) => !inTitle.has(term));
  if (toHear.length === 0) return { recording, line: null };

  const insights = (await insightsOf(db, id).get()).data();
  const line = bestLine(insights?.transcript ?? [], toHear);
  return line && { recording, line };
}

/** The first line with the most of the terms, or null if one of them is never said. */
function bestLine(
  transcript: readonly TranscriptLine[],
  terms: readonly string[],
): TranscriptLine | null {
  const unheard = new Set(terms);
  let best: TranscriptLine | null = null;
  let mostHeard = 0;
  for (const line of transcript) {
    const spoken = spokenTerms(line.text);
    const heard = terms.filter((term) => spoken.includes(term));
    if (heard.length === terms.length) return line;
    heard.forEach((term) => unheard.delete(term));
    if (heard.length > mostHeard) [best, mostHeard] = [line, heard.length];
  }
  return unheard.size === 0 ? best : null;
}
