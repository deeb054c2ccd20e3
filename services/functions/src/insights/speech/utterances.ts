import { DETECTION_DELAY_MS, FRAME_MS, type Frame } from './frames';

export const framesIn = (ms: number): number => Math.round(ms / FRAME_MS);

/** Sound kept on both sides of a voice, so that no soft first or last syllable is clipped. */
export const PADDING = framesIn(300);
const LEAD_IN = PADDING + framesIn(DETECTION_DELAY_MS);
/** The model hears better with context, so a pause shorter than this ends nothing. */
const ENDING_PAUSE = framesIn(2000);
/** On more sound than this, the model starts to invent words. */
const LONGEST = framesIn(8000);
/** Quiet is judged over this much on each side, so a real pause beats the gap inside a word. */
const QUIET_REACH = framesIn(200);

/** Gathers frames into stretches of speech that the model can take. It holds one at a time. */
export async function* utterancesOf(frames: AsyncIterable<Frame>): AsyncGenerator<Frame[]> {
  let held: Frame[] = [];
  const voiceEnd = (): number => held.findLastIndex(({ hasVoice }) => hasVoice) + 1;

  for await (const frame of frames) {
    held.push(frame);
    if (voiceEnd() === 0) {
      held = held.slice(-LEAD_IN);
    } else if (held.length - voiceEnd() >= ENDING_PAUSE) {
      yield held.splice(0, voiceEnd() + PADDING);
    } else if (held.length >= LONGEST) {
      yield held.splice(0, quietestPoint(held, LONGEST / 2, LONGEST - QUIET_REACH));
    }
  }
  if (voiceEnd() > 0) yield aroundVoice(held);
}

/** The frames without the quiet before and after their voice. With no voice, all of them. */
export function aroundVoice(frames: Frame[]): Frame[] {
  const first = frames.findIndex(({ hasVoice }) => hasVoice);
  const last = frames.findLastIndex(({ hasVoice }) => hasVoice);
  return first === -1 ? frames : frames.slice(Math.max(0, first - LEAD_IN), last + 1 + PADDING);
}

/** The index, between `first` and `last`, around which the sound is quietest. */
export function quietestPoint(frames: readonly Frame[], first: number, last: number): number {
  const loudnessAround = (index: number): number => {
    const around = frames.slice(Math.max(0, index - QUIET_REACH), index + QUIET_REACH);
    return around.reduce((sum, { decibels }) => sum + decibels, 0) / around.length;
  };
  let quietest = first;
  for (let index = first + 1; index <= last; index++) {
    if (loudnessAround(index) < loudnessAround(quietest)) quietest = index;
  }
  return quietest;
}
