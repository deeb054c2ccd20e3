import Joi from 'joi';
import { refusedAs } from './fields';
import { recordingIdSchema, type EditState } from './recordings';
import { framesOf, timeOfFrame, type FrameRange, type Range } from './timeline';

/** An edit keeps at least one segment of this length. */
export const MIN_KEPT_MS = 1000;
export const MAX_SEGMENTS = 1000;

/** `recordings/{recordingId}/edits/{id}` */
export interface Edit {
  id: string;
  recordingId: string;
  baseVersion: number;
  /** Times in `baseVersion`, or null to restore the original. */
  segments: Range[] | null;
  state: EditState;
  createdAt: number;
}

/** One frame for each of `frameCount` equal stretches of a version, tiled row by row. */
export interface Filmstrip {
  url: string;
  frameCount: number;
  columns: number;
  frameWidth: number;
  frameHeight: number;
}

export interface VersionRequest {
  recordingId: string;
  baseVersion: number;
}

export interface EditsApi {
  saveEdit(request: VersionRequest & { segments: Range[] }): { editId: string };
  restoreOriginal(request: VersionRequest): { editId: string };
  getFilmstrip(request: VersionRequest): Filmstrip;
  findSilences(request: VersionRequest): { silences: Range[] };
}

const segmentSchema = Joi.object({
  startMs: Joi.number().integer().min(0).required(),
  endMs: Joi.number().integer().greater(Joi.ref('startMs')).required(),
});

/** What an edit may keep of a version of this length. It puts the segments in order of time. */
export function segmentsSchema(durationMs: number): Joi.ArraySchema<Range[]> {
  const inOrder: Joi.CustomValidator<Range[]> = (segments, helpers) => {
    const sorted = [...segments].sort((a, b) => a.startMs - b.startMs);
    const fit = sorted.every(
      ({ endMs }, index) => endMs <= (sorted[index + 1]?.startMs ?? durationMs),
    );
    const keepsEnough = sorted.some(({ startMs, endMs }) => endMs - startMs >= MIN_KEPT_MS);
    return fit && keepsEnough ? sorted : helpers.error('any.invalid');
  };
  return refusedAs(
    'invalidSegments',
    Joi.array<Range[]>().max(MAX_SEGMENTS).items(segmentSchema).custom(inOrder).required(),
  );
}

export const versionRequestSchema = Joi.object({
  recordingId: recordingIdSchema.required(),
  baseVersion: Joi.number().integer().required(),
});

/** The server checks the segments again once it knows the version's length. */
export const saveEditSchema = versionRequestSchema.keys({ segments: segmentsSchema(Infinity) });

/**
 * What is left of the master when a version that shows `keptRanges` is cut down to `segments`,
 * which are in order. Each cut moves to the nearest frame, and ranges that touch become one.
 */
export function composeEdit(
  keptRanges: readonly Range[] | null,
  segments: readonly Range[],
): Range[] {
  const shown = keptRanges?.map(framesOf) ?? [{ start: 0, end: Infinity }];
  const kept: FrameRange[] = [];
  for (const range of segments.flatMap((segment) => framesInMaster(shown, framesOf(segment)))) {
    const previous = kept.at(-1);
    if (previous?.end === range.start) previous.end = range.end;
    else kept.push(range);
  }
  return kept.map(({ start, end }) => ({ startMs: timeOfFrame(start), endMs: timeOfFrame(end) }));
}

function framesInMaster(shown: readonly FrameRange[], segment: FrameRange): FrameRange[] {
  const found: FrameRange[] = [];
  let framesBefore = 0;
  for (const range of shown) {
    const framesCut = range.start - framesBefore;
    const start = Math.max(range.start, segment.start + framesCut);
    const end = Math.min(range.end, segment.end + framesCut);
    if (start < end) found.push({ start, end });
    framesBefore += range.end - range.start;
  }
  return found;
}
