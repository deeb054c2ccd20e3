import type { Range } from './timeline';

export const MAX_CAPTION_ROW_LENGTH = 42;
const ROWS_PER_CUE = 2;

/** What is on screen for a stretch of time. A line break in the text parts its rows. */
interface Cue extends Range {
  text: string;
}

/** Cuts lines into cues of one or two short rows. A line's cues share its time by their length. */
export function captionCues(transcript: readonly Cue[]): Cue[] {
  return transcript.flatMap(({ startMs, endMs, text }) => {
    const rows = evenRows(text);
    const timeOfRow = (row: number): number => {
      const share = rows.slice(0, row).join('').length / rows.join('').length;
      return startMs + Math.round((endMs - startMs) * share);
    };
    const cues: Cue[] = [];
    for (let row = 0; row < rows.length; row += ROWS_PER_CUE) {
      cues.push({
        startMs: timeOfRow(row),
        endMs: timeOfRow(row + ROWS_PER_CUE),
        text: rows.slice(row, row + ROWS_PER_CUE).join('\n'),
      });
    }
    return cues;
  });
}

/** The index of the last line, cue or chapter that has started by `atMs`, or -1 before the first. */
export function indexAtTime(items: readonly { startMs: number }[], atMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((items[middle]?.startMs ?? Infinity) <= atMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The fewest rows that fit, made as narrow as they can be so that no word is left dangling. */
function evenRows(text: string): string[] {
  // A run with no spaces, as in Chinese or a web address, is cut into pieces that fit a row.
  const words = text.match(new RegExp(`\\S{1,${MAX_CAPTION_ROW_LENGTH}}`, 'gu')) ?? [];
  let rows = wrap(words, MAX_CAPTION_ROW_LENGTH);
  for (let width = MAX_CAPTION_ROW_LENGTH - 1; rows.length > 1 && width > 0; width--) {
    const narrower = wrap(words, width);
    if (narrower.length > rows.length) break;
    rows = narrower;
  }
  return rows;
}

function wrap(words: readonly string[], width: number): string[] {
  const rows: string[] = [];
  for (const word of words) {
    const last = rows.at(-1);
    if (last && last.length + 1 + word.length <= width) rows[rows.length - 1] = `${last} ${word}`;
    else rows.push(word);
  }
  return rows;
}
