import { countTerms, isFinished, type Sentence } from './sentences';

const MOST_SENTENCES = 5;
/** Up to that limit, a recording with no chapters to follow gets one sentence for this many. */
const SENTENCES_PER_PICK = 8;
const FEWEST_TERMS = 3;
const LONGEST_SENTENCE = 240;
/** A sentence that opens like this needs the one before it to make sense. */
const LEANS_ON_EARLIER = /^(and|but|or|so|then|because|which|it|they|he|she|that|these|those)\b/i;

/** The speaker's own sentences: the most typical one from each part of the recording. */
export function summaryOf(topics: readonly Sentence[][]): string | null {
  const picks = partsOf(topics).flatMap((part) => mostTypical(part)?.text ?? []);
  return [...new Set(picks)].join(' ') || null;
}

/** The topics, or equal stretches where there is only one topic or too many. */
function partsOf(topics: readonly Sentence[][]): readonly Sentence[][] {
  if (topics.length > 1 && topics.length <= MOST_SENTENCES) return topics;
  const sentences = topics.flat();
  const count = Math.min(MOST_SENTENCES, Math.ceil(sentences.length / SENTENCES_PER_PICK));
  const edge = (index: number): number => Math.round((index * sentences.length) / count);
  return Array.from({ length: count }, (_, index) => sentences.slice(edge(index), edge(index + 1)));
}

/** The whole sentence that is richest in the words that its part keeps coming back to. */
function mostTypical(part: readonly Sentence[]): Sentence | undefined {
  const timesSaid = countTerms(part);
  const scoreOf = (sentence: Sentence): number => {
    const { text, terms, words } = sentence;
    const weight = [...new Set(terms)].reduce(
      (sum, term) => sum + Math.log(0.5 + (timesSaid.get(term) ?? 0)),
      0,
    );
    const standsAlone = !LEANS_ON_EARLIER.test(text) && !text.endsWith('?');
    // A speaker tends to give the point first and the details after it.
    const earliness = 1 - (0.3 * part.indexOf(sentence)) / part.length;
    // Dividing by the root of the length favours neither a ramble nor a scrap.
    return (weight / Math.sqrt(words.length)) * earliness * (standsAlone ? 1 : 0.5);
  };
  return part
    .filter(isFinished)
    .filter(({ terms, text }) => terms.length >= FEWEST_TERMS && text.length <= LONGEST_SENTENCE)
    .sort((a, b) => scoreOf(b) - scoreOf(a))[0];
}
