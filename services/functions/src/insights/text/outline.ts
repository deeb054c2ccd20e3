import type { InsightsContent, TranscriptLine } from '@showfinch/contracts';
import { chaptersOf } from './chapters';
import { sentencesOf } from './sentences';
import { summaryOf } from './summary';
import { splitIntoTopics } from './topics';

export function outlineOf(
  transcript: readonly TranscriptLine[],
): Pick<InsightsContent, 'chapters' | 'summary'> {
  const topics = splitIntoTopics(sentencesOf(transcript));
  return { chapters: chaptersOf(topics), summary: summaryOf(topics) };
}
