import type { TranscriptLine } from '@showfinch/contracts';
import { splitSentences } from '../text/language';
import { FRAME_MS, type Frame } from './frames';
import { aroundVoice, framesIn, quietestPoint } from './utterances';

/** How far from its estimate the pause between two sentences is looked for. */
const PAUSE_REACH = framesIn(800);
/** The model learned from books and subtitles, and sets plain talk in their quotes and dashes. */
const DIALOGUE_MARK = /"|(?<!\S)- ?(?=\p{Lu})/gu;
/** A model that loses its way says one phrase over and over until it runs out of room. */
const STUCK_PHRASE = /(?<!\S)(\p{L}.{0,60}?)(?:[\s,.]+\1(?!\p{L})){4,}/giu;

/**
 * One line for each sentence of an utterance. The model gives no times, so a sentence ends at the
 * pause nearest to where its share of the text puts it.
 */
export function linesOf(utterance: readonly Frame[], heard: string): TranscriptLine[] {
  const sentences = splitSentences(tidied(heard)).filter(hasWords);

  let start = 0;
  return sentences.flatMap((text, index) => {
    const framesLeft = utterance.length - start;
    const length = Math.round((framesLeft * text.length) / sentences.slice(index).join('').length);
    const reach = Math.floor(Math.min(PAUSE_REACH, length / 2, (framesLeft - length) / 2));
    const end = quietestPoint(utterance, start + length - reach, start + length + reach);
    const spoken = aroundVoice(utterance.slice(start, end));
    const startMs = spoken[0]?.startMs;
    start = end;
    return startMs === undefined
      ? []
      : { startMs, endMs: startMs + spoken.length * FRAME_MS, text };
  });
}

function tidied(heard: string): string {
  return heard.replace(DIALOGUE_MARK, '').replace(STUCK_PHRASE, '$1');
}

function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
