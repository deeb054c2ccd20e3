/** A stretch of time that includes its start and excludes its end. */
export interface Range {
  startMs: number;
  endMs: number;
}

/** The frame rate of every master. Lengths and cuts fall on its frames. */
export const FRAMES_PER_SECOND = 30;

/** A `Range`, counted in frames. */
export interface FrameRange {
  start: number;
  end: number;
}

/** The frame that starts nearest to a moment. */
export function frameAt(ms: number): number {
  return Math.round((ms * FRAMES_PER_SECOND) / 1000);
}

export function timeOfFrame(frame: number): number {
  return Math.round((frame * 1000) / FRAMES_PER_SECOND);
}

export function framesOf({ startMs, endMs }: Range): FrameRange {
  return { start: frameAt(startMs), end: frameAt(endMs) };
}

export function countFrames(ranges: readonly FrameRange[]): number {
  return ranges.reduce((total, { start, end }) => total + end - start, 0);
}

export function totalLength(ranges: readonly Range[]): number {
  return ranges.reduce((total, range) => total + range.endMs - range.startMs, 0);
}

/** The moment of the master that a version shows at `versionMs`. */
export function toMasterTime(keptRanges: readonly Range[] | null, versionMs: number): number {
  if (!keptRanges) return versionMs;
  let remainingMs = versionMs;
  for (const { startMs, endMs } of keptRanges) {
    if (startMs + remainingMs < endMs) return startMs + remainingMs;
    remainingMs -= endMs - startMs;
  }
  return keptRanges.at(-1)?.endMs ?? 0;
}

/** Where a version shows a moment of the master. A moment that was cut shows at the cut. */
export function toVersionTime(keptRanges: readonly Range[] | null, masterMs: number): number {
  if (!keptRanges) return masterMs;
  const keptBefore = keptRanges
    .filter(({ startMs }) => startMs < masterMs)
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, masterMs) }));
  return totalLength(keptBefore);
}

/** A moment or a length as a player shows it: `0:42`, `12:05` or `1:02:03`. */
export function formatClock(ms: number): string {
  const total = Math.floor(Math.max(0, ms) / 1000);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const seconds = String(total % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** A video's length, to the nearest second and never `0:00`. */
export function formatDuration(ms: number): string {
  return formatClock(Math.max(1, Math.round(ms / 1000)) * 1000);
}
