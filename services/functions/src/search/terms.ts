/** Scripts that are written without spaces between words. */
const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const UNSPACED_RUN = new RegExp(`(?:(?=[${UNSPACED}])${LETTER})+`, 'gu');
const WORD = new RegExp(`(?:(?![${UNSPACED}])${LETTER})+|\\p{Extended_Pictographic}`, 'gu');
const ACCENT = /(?=\p{Diacritic})\p{M}|\p{Default_Ignorable_Code_Point}/gu;
/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const LONGEST_TERM = 24;

/** The terms that a recording must all have to match the query. */
export function queryTerms(query: string): string[] {
  const { words, runs } = split(query);
  return [...new Set([...words, ...runs.flatMap((run) => (run.length > 1 ? pairsOf(run) : run))])];
}

/** Speech is found by whole words. Text without spaces is found by any character or pair of them. */
export function spokenTerms(text: string): string[] {
  const { words, runs } = split(text);
  return [...words, ...runs.flatMap((run) => [...run, ...pairsOf(run)])];
}

/** A title is also found by the start of any of its words. */
export function titleTerms(title: string): string[] {
  const starts = split(title).words.flatMap((word) =>
    [...word].map((_, last, letters) => letters.slice(0, last + 1).join('')),
  );
  return [...starts, ...spokenTerms(title)];
}

/** The text's words, and the characters of each run without spaces, free of case and accents. */
function split(text: string): { words: string[]; runs: string[][] } {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return {
    words: (plain.match(WORD) ?? []).map((word) => [...word].slice(0, LONGEST_TERM).join('')),
    runs: (plain.match(UNSPACED_RUN) ?? []).map((run) => [...run]),
  };
}

function pairsOf(characters: readonly string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}
