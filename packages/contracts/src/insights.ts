import type { Recording } from './recordings';
import type { LibraryContext } from './teams';
import type { Range } from './timeline';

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
  searchRecordings(request: LibraryContext & { query: string }): { hits: SearchHit[] };
}
