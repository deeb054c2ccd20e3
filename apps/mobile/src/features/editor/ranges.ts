import type { Range } from '@showfinch/contracts';

/** Nothing shorter is kept: it would be a flash of a few frames. */
export const SHORTEST_SEGMENT_MS = 100;

/** A stretch of the timeline, either kept or cut. */
export interface Piece extends Range {
  isKept: boolean;
}

export function lengthOf({ startMs, endMs }: Range): number {
  return endMs - startMs;
}

export function overlaps(a: Range, b: Range): boolean {
  return a.startMs < b.endMs && b.startMs < a.endMs;
}

/** What is left of the segments once a range is cut. */
export function without(segments: readonly Range[], cut: Range): Range[] {
  return segments.flatMap((segment) => {
    if (!overlaps(segment, cut)) return segment;
    const before = { startMs: segment.startMs, endMs: cut.startMs };
    const after = { startMs: cut.endMs, endMs: segment.endMs };
    return [before, after].filter((rest) => lengthOf(rest) >= SHORTEST_SEGMENT_MS);
  });
}

/** The segments with a range put back, joined to those that it touches. */
export function including(segments: readonly Range[], range: Range): Range[] {
  const before = segments.filter(({ endMs }) => endMs < range.startMs);
  const after = segments.filter(({ startMs }) => startMs > range.endMs);
  const touched = [range, ...segments.slice(before.length, segments.length - after.length)];
  const joined = {
    startMs: Math.min(...touched.map(({ startMs }) => startMs)),
    endMs: Math.max(...touched.map(({ endMs }) => endMs)),
  };
  return [...before, joined, ...after];
}

/** The whole timeline: the segments, and the cuts around them. */
export function piecesOf(segments: readonly Range[], durationMs: number): Piece[] {
  return [
    ...segments.flatMap((segment, index) => [
      { startMs: segments[index - 1]?.endMs ?? 0, endMs: segment.startMs, isKept: false },
      { ...segment, isKept: true },
    ]),
    { startMs: segments.at(-1)?.endMs ?? 0, endMs: durationMs, isKept: false },
  ].filter((piece) => lengthOf(piece) > 0);
}
