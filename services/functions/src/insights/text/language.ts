import model from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction } from 'wink-nlp';

const nlp = winkNLP(model, ['sbd', 'pos']);
const { its } = nlp;
// The library's types give this one helper a signature that its own `out` does not take.
const itsStem = its.stem as ItsFunction<string>;

/** Words that fill speech on any subject, and that the library's list of stop words lacks. */
const FILLERS = new Set(
  nlp
    .readDoc(
      `um uh hmm yeah okay hello hi hey thanks guys everyone everybody thing stuff lot bit kind sort
      way one time today news let talk want need like know think look go gonna get got use start
      tell said come try mean good great little right sure example video course fact case`,
    )
    .tokens()
    .out(itsStem),
);

export interface Word {
  text: string;
  /** The stem, which "boxes" shares with "box", or null if the word says nothing of the topic. */
  term: string | null;
  /** Its part in a phrase such as "new hiring plan". */
  role: 'noun' | 'modifier' | null;
}

export function splitSentences(text: string): string[] {
  return nlp.readDoc(text).sentences().out();
}

export function wordsOf(text: string): Word[] {
  const tokens = nlp.readDoc(text).tokens();
  return tokens.out().map((word, index) => {
    const token = tokens.itemAt(index);
    const stem = token.out(itsStem);
    const partOfSpeech = token.out(its.pos);
    // The tagger gives `X` to a word of another script.
    const isNoun = ['NOUN', 'PROPN', 'X'].includes(partOfSpeech);
    const describes = ['VERB', 'ADJ'].includes(partOfSpeech) && !token.out(its.stopWordFlag);

    if (!(isNoun || describes) || FILLERS.has(stem) || !/^\p{L}./u.test(word)) {
      return { text: word, term: null, role: null };
    }
    if (isNoun) return { text: word, term: stem, role: 'noun' };
    const modifies = partOfSpeech === 'ADJ' || word.endsWith('ing');
    return { text: word, term: stem, role: modifies ? 'modifier' : null };
  });
}
