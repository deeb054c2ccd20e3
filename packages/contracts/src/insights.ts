import Joi from 'joi';
import type { Recording } from './recordings';
import { libraryContextSchema, type LibraryContext } from './teams';
import type { Range } from './timeline';

export const MAX_SEARCH_LENGTH = 120;
export const MAX_SEARCH_HITS = 30;

export interface TranscriptLine extends Range {
  text: string;
}

export interface Chapter {
  startMs: number;
  title: string;
}

/** What was said in one version of a recording. Its times are that version's. */
export interface InsightsContent {
  transcript: TranscriptLine[];
  summary: string | null;
  chapters: Chapter[];
}

/** `recordings/{recordingId}/insights/current` */
export interface Insights extends InsightsContent {
  version: number;
}

export interface SearchHit {
  recording: Recording;
  /** The line that matched, or null when the title did. */
  line: TranscriptLine | null;
}

export interface InsightsApi {
  /** The newest recordings of the context that hold every word of the query. */
  searchRecordings(request: LibraryContext & { query: string }): { hits: SearchHit[] };
}

export const searchRecordingsSchema = libraryContextSchema.keys({
  query: Joi.string().trim().allow('').max(MAX_SEARCH_LENGTH).required(),
});
