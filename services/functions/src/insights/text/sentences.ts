import type { TranscriptLine } from '@showfinch/contracts';
import { wordsOf, type Word } from './language';

const SENTENCE_END = /\p{Sentence_Terminal}["'”’)]?$/u;
/** A pause this long ends a sentence even if the recogniser heard no full stop. */
const SENTENCE_PAUSE_MS = 1500;
const LONGEST_SENTENCE_MS = 30_000;

export interface Sentence extends TranscriptLine {
  words: Word[];
  /** The stems of the words that tell what it is about. */
  terms: string[];
}

/** Puts back together each sentence that was spoken over several lines. */
export function sentencesOf(transcript: readonly TranscriptLine[]): Sentence[] {
  const joined: TranscriptLine[] = [];
  for (const line of transcript) {
    const open = joined.at(-1);
    if (open && runsOn(open, line)) {
      open.text += ` ${asContinuation(line.text)}`;
      open.endMs = line.endMs;
    } else {
      joined.push({ ...line });
    }
  }
  return joined.map((sentence) => {
    const words = wordsOf(sentence.text);
    return { ...sentence, words, terms: words.flatMap(({ term }) => term ?? []) };
  });
}

export function isFinished({ text }: TranscriptLine): boolean {
  return SENTENCE_END.test(text) && !text.endsWith('...');
}

export function countTerms(sentences: readonly Sentence[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of sentences.flatMap(({ terms }) => terms)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

function runsOn(sentence: TranscriptLine, next: TranscriptLine): boolean {
  return (
    !isFinished(sentence) &&
    next.startMs - sentence.endMs < SENTENCE_PAUSE_MS &&
    next.endMs - sentence.startMs < LONGEST_SENTENCE_MS
  );
}

/** The recogniser starts each line with a capital. Only a noun, which may be a name, keeps it. */
function asContinuation(text: string): string {
  const [first] = wordsOf(text);
  if (first?.role === 'noun' || first?.text === 'I') return text;
  return text.charAt(0).toLowerCase() + text.slice(1);
}
