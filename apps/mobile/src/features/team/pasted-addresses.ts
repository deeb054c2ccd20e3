import { emailSchema } from '@showfinch/contracts';

/** Marks of text direction and width, which mail apps copy along with an address. */
const INVISIBLE = /\p{Cf}/gu;
/** The word before `<address>`, which is a name even where it reads like `sam.lee`. */
const NAME_BEFORE_ADDRESS = /(^|[\s,;])[^\s,;@<>]+ *</g;
const SEPARATORS = /[\s,;:|/<>()[\]"“”、。،•]+/;
const PUNCTUATION_AT_ENDS = /^['‘.*-]+|['’.!?]+$/g;
const MEANT_AS_ADDRESS = /@|\w\.[a-z]{2}/i;

export interface PastedAddresses {
  emails: string[];
  /** What was meant as an address but is not one. */
  mistyped: string[];
}

/** Finds the addresses in a list from a mail header, a spreadsheet or a chat, each once. */
export function readAddresses(text: string): PastedAddresses {
  const words = text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(NAME_BEFORE_ADDRESS, ' ')
    .split(SEPARATORS)
    .map((word) => word.replace(PUNCTUATION_AT_ENDS, '').toLowerCase())
    .filter((word) => MEANT_AS_ADDRESS.test(word));
  const candidates = [...new Set(words)];
  const mistyped = candidates.filter((word) => emailSchema.validate(word).error);
  return { emails: candidates.filter((word) => !mistyped.includes(word)), mistyped };
}
