import { countTerms, type Sentence } from './sentences';

const SHORTEST_SPLIT_RECORDING_MS = 60_000;
const SHORTEST_TOPIC_MS = 15_000;
/** No topic is shorter than this share of the recording, so a long one is not cut to crumbs. */
const SMALLEST_SHARE = 1 / 25;

/** The cheapest way found to split the sentences before some point. */
interface Split {
  cost: number;
  starts: number[];
}

/**
 * Groups sentences into topics, in order.
 *
 * A speaker who stays on a topic repeats its words. So each word has a cost: low if its topic has
 * used it often, high if it is new there. Each topic has a price too, which a cut must earn back
 * by making words cheaper. The result is the grouping with the lowest total.
 */
export function splitIntoTopics(sentences: readonly Sentence[]): Sentence[][] {
  const lengthOf = (start: number, end: number): number =>
    (sentences[end - 1]?.endMs ?? 0) - (sentences[start]?.startMs ?? 0);
  const spokenMs = lengthOf(0, sentences.length);
  const vocabulary = countTerms(sentences).size;
  if (spokenMs < SHORTEST_SPLIT_RECORDING_MS || vocabulary === 0) return [[...sentences]];

  const shortestMs = Math.max(SHORTEST_TOPIC_MS, spokenMs * SMALLEST_SHARE);
  const topicPrice = Math.log(sentences.flatMap(({ terms }) => terms).length);
  const cheapestBefore = new Map<number, Split>([[0, { cost: 0, starts: [] }]]);

  for (let start = 0; start < sentences.length; start++) {
    const before = cheapestBefore.get(start);
    if (!before) continue;
    runningCosts(sentences.slice(start), vocabulary).forEach((wordCost, offset) => {
      const end = start + offset + 1;
      const cost = before.cost + topicPrice + wordCost;
      const isCheaper = cost < (cheapestBefore.get(end)?.cost ?? Infinity);
      if (isCheaper && lengthOf(start, end) >= shortestMs) {
        cheapestBefore.set(end, { cost, starts: [...before.starts, start] });
      }
    });
  }

  const starts = cheapestBefore.get(sentences.length)?.starts ?? [0];
  return starts.map((start, index) => sentences.slice(start, starts[index + 1]));
}

/** What a topic's words cost if it ends after the first sentence, after the second, and so on. */
function runningCosts(sentences: readonly Sentence[], vocabulary: number): number[] {
  const timesSaid = new Map<string, number>();
  let wordsSaid = 0;
  let cost = 0;
  return sentences.map(({ terms }) => {
    for (const term of terms) {
      const times = timesSaid.get(term) ?? 0;
      // Every word of the recording counts as said once already, so that none is impossible.
      const chance = (times + 1) / (wordsSaid + vocabulary);
      cost -= Math.log(chance);
      timesSaid.set(term, times + 1);
      wordsSaid += 1;
    }
    return cost;
  });
}
