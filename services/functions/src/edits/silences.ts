import type { Range } from '@showfinch/contracts';

/** The stretch of sound that one level stands for. */
export const LEVEL_MS = 20;

const MIN_PAUSE_MS = 1000;
/** Kept beside speech, for the soft sounds that begin and end words. */
const PADDING_MS = 250;
const MAX_SILENCES = 500;
const ABOVE_NOISE_DB = 8;
const BELOW_SPEECH_DB = { least: 15, most: 35 };

/** The pauses worth cutting, given the sound's level in decibels for each `LEVEL_MS`. */
export function silencesIn(levels: readonly number[], durationMs: number): Range[] {
  const lengthOf = ({ startMs, endMs }: Range): number => endMs - startMs;
  return quietRuns(levels, quietLevel(levels), durationMs)
    .filter((run) => lengthOf(run) >= MIN_PAUSE_MS)
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, MAX_SILENCES)
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ startMs, endMs }) => ({
      startMs: startMs === 0 ? startMs : startMs + PADDING_MS,
      endMs: endMs === durationMs ? endMs : endMs - PADDING_MS,
    }));
}

/** A fixed level would cut a soft speaker and find nothing in a noisy room. */
function quietLevel(levels: readonly number[]): number {
  const sorted = levels.toSorted((a, b) => a - b);
  const percentile = (share: number): number => sorted[Math.floor(share * sorted.length)] ?? 0;
  const noise = percentile(0.05);
  const speech = percentile(0.99);
  return Math.min(
    speech - BELOW_SPEECH_DB.least,
    Math.max(noise + ABOVE_NOISE_DB, speech - BELOW_SPEECH_DB.most),
  );
}

function quietRuns(levels: readonly number[], limit: number, durationMs: number): Range[] {
  const runs: Range[] = [];
  const inVideo = levels.slice(0, Math.ceil(durationMs / LEVEL_MS));
  for (const [index, level] of inVideo.entries()) {
    if (level >= limit) continue;
    const startMs = index * LEVEL_MS;
    const endMs = index === inVideo.length - 1 ? durationMs : startMs + LEVEL_MS;
    const run = runs.at(-1);
    if (run?.endMs === startMs) run.endMs = endMs;
    else runs.push({ startMs, endMs });
  }
  return runs;
}
