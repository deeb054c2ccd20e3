import Joi from 'joi';
import { lineSchema, refusedAs } from './fields';
import type { Range } from './timeline';

export const MAX_TITLE_LENGTH = 120;
export const RECORDING_KINDS = ['screen', 'camera', 'importVideo', 'importPhoto'] as const;
export const ASPECTS = ['portrait', 'landscape', 'square'] as const;

export type RecordingKind = (typeof RECORDING_KINDS)[number];
export type Aspect = (typeof ASPECTS)[number];
export type Visibility = 'public' | 'private';
export type RecordingStatus = 'recording' | 'uploading' | 'processing' | 'ready' | 'failed';
export type InsightsState = 'pending' | 'ready' | 'failed';
export type EditState = 'queued' | 'done' | 'failed';

export type FailureReason =
  | 'emptyFile'
  | 'damagedFile'
  | 'unsupportedFile'
  | 'soundOnly'
  | 'videoTooLong'
  | 'photoTooLarge'
  | 'uploadFailed'
  | 'uploadAbandoned'
  | 'processingFailed';

/** `recordings/{id}`. Its owner writes `title` and `folderId`; the server writes the rest. */
export interface Recording {
  id: string;
  ownerId: string;
  ownerName: string;
  orgId: string | null;
  spaceId: string | null;
  folderId: string | null;
  title: string;
  kind: RecordingKind;
  aspect: Aspect;

  shareSlug: string;
  shareUrl: string;
  visibility: Visibility;
  hasPassword: boolean;

  status: RecordingStatus;
  failureReason: FailureReason | null;
  /** Published from the parts that arrived before its phone went silent. */
  partial: boolean;
  version: number;
  durationMs: number;
  masterReady: boolean;
  masterDurationMs: number;
  /** What this version keeps of the master, or null while it keeps all of it. */
  keptRanges: Range[] | null;
  /** The state of the latest edit. */
  editState: EditState | null;
  insightsState: InsightsState;

  /** The master, once it is ready. */
  sourceKey: string | null;
  playbackKey: string | null;
  thumbnailKey: string | null;
  captionsKey: string | null;

  viewCount: number;
  commentCount: number;
  reactionCount: number;
  createdAt: number;
  updatedAt: number;
}

export const recordingIdSchema = Joi.string().alphanum().length(20);
export const titleSchema = refusedAs('invalidTitle', lineSchema.max(MAX_TITLE_LENGTH));

export function aspectOf(width: number, height: number): Aspect {
  if (width === height) return 'square';
  return width > height ? 'landscape' : 'portrait';
}

/** A take is recorded in the app. Anything else is an import. */
export function isTake(kind: RecordingKind): boolean {
  return kind === 'screen' || kind === 'camera';
}
