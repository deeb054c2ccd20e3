import type { Range } from '@showfinch/contracts';

/** A longer pause may be showing something, so it stays. */
const BREATH_MS = 1500;

/** What striking a line cuts: the line, and the breath before the next one. */
export function lineRange(line: Range, next: Range | undefined, durationMs: number): Range {
  const nextMs = next?.startMs ?? durationMs;
  return { startMs: line.startMs, endMs: nextMs - line.endMs <= BREATH_MS ? nextMs : line.endMs };
}
