import type { Chapter } from '@showfinch/contracts';
import type { Word } from './language';
import { countTerms, type Sentence } from './sentences';

const LONGEST_PHRASE = 4;
/** A speaker tends to name a topic on turning to it, so its first sentence counts this many times. */
const OPENING_MENTIONS = 2;

/** A noun with the words that describe it, such as "hiring plan". */
interface Phrase {
  text: string;
  terms: string[];
  mentions: number;
}

/** One chapter for each topic that has a name. A recording with a single topic has none. */
export function chaptersOf(topics: readonly Sentence[][]): Chapter[] {
  const saidOverall = countTerms(topics.flat());
  const chapters: Chapter[] = [];
  for (const topic of topics) {
    const title = titlesFor(topic, saidOverall).find((candidate) =>
      chapters.every((chapter) => chapter.title !== candidate),
    );
    const startMs = chapters.length === 0 ? 0 : (topic[0]?.startMs ?? 0);
    if (title) chapters.push({ startMs, title });
  }
  return chapters.length > 1 ? chapters : [];
}

/** Possible titles, best first: the phrases whose words are common here and rare elsewhere. */
function titlesFor(topic: readonly Sentence[], saidOverall: Map<string, number>): string[] {
  const saidHere = countTerms(topic);
  const weightOf = (term: string): number => {
    const times = saidHere.get(term) ?? 0;
    return Math.sqrt(times) * (times / (saidOverall.get(term) ?? 1));
  };
  const scoreOf = ({ terms, mentions }: Phrase): number =>
    Math.log(0.5 + mentions) * terms.reduce((sum, term) => sum + weightOf(term), 0);

  const phrases = phrasesOf(topic).sort((a, b) => scoreOf(b) - scoreOf(a));
  return phrases.map((phrase) => {
    // One word alone says too little, so it is paired with the best phrase that adds to it.
    const partner =
      phrase.terms.length === 1 &&
      phrases.find(({ terms }) => !terms.some((term) => phrase.terms.includes(term)));
    const title = partner ? `${phrase.text} and ${partner.text}` : phrase.text;
    return title.charAt(0).toUpperCase() + title.slice(1);
  });
}

function phrasesOf(topic: readonly Sentence[]): Phrase[] {
  const phrases = new Map<string, Phrase>();
  topic.forEach((sentence, index) => {
    for (const words of nounPhrasesIn(sentence.words)) {
      const terms = words.flatMap(({ term }) => term ?? []);
      const text = words.map((word) => word.text).join(' ');
      const phrase = phrases.get(terms.join(' ')) ?? { text, terms, mentions: 0 };
      phrase.mentions += index === 0 ? OPENING_MENTIONS : 1;
      // A capital may only mark the start of a sentence, so a spelling without one wins.
      if (text === phrase.text.toLowerCase()) phrase.text = text;
      phrases.set(terms.join(' '), phrase);
    }
  });
  return [...phrases.values()];
}

/** "The new checkout page" gives "checkout page" and "new checkout page": nouns stay together. */
function nounPhrasesIn(words: readonly Word[]): Word[][] {
  const phrases: Word[][] = [];
  words.forEach(({ role }, last) => {
    if (role !== 'noun' || words[last + 1]?.role === 'noun') return;
    for (let first = last; first > last - LONGEST_PHRASE && words[first]?.role; first--) {
      if (words[first - 1]?.role !== 'noun') phrases.push(words.slice(first, last + 1));
    }
  });
  return phrases;
}
