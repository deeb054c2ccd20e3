import Joi from 'joi';
import { idSchema, lineSchema, optional, refusedAs } from './fields';
import type { InsightsContent } from './insights';
import { recordingIdSchema, type Recording, type Visibility } from './recordings';

export const SHARE_SLUG_LENGTH = 10;
export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 64;
export const MAX_THUMBNAILS_PER_SIGNING = 50;
/** How long a URL from `signThumbnails` lasts. */
export const THUMBNAIL_URL_LIFETIME_MS = 60 * 60 * 1000;

/** How a viewer stands to a recording. A guest has only its link, and can't read Firestore. */
export type ViewerRole = 'owner' | 'member' | 'guest';

type ShownField =
  | 'title'
  | 'ownerName'
  | 'kind'
  | 'aspect'
  | 'shareUrl'
  | 'status'
  | 'failureReason'
  | 'partial'
  | 'version'
  | 'durationMs'
  | 'masterReady'
  | 'keptRanges'
  | 'insightsState'
  | 'viewCount'
  | 'createdAt';

export interface OpenedRecording extends Pick<Recording, ShownField> {
  recordingId: string;
  role: ViewerRole;
  playbackUrl: string | null;
  thumbnailUrl: string | null;
  captionsUrl: string | null;
  /** How long the three URLs last from now. */
  urlLifetimeMs: number;
  insights: InsightsContent | null;
}

export interface SharingChange {
  visibility?: Visibility;
  /** Null clears the password. */
  password?: string | null;
  spaceId?: string | null;
}

export interface SharingApi {
  openRecording(request: { shareSlug: string; password?: string }): OpenedRecording;
  /** Leaves out each recording that has no thumbnail or that is not in the caller's library. */
  signThumbnails(request: { recordingIds: string[] }): { urls: Record<string, string> };
  setSharing(request: SharingChange & { recordingId: string }): void;
  deleteRecording(request: { recordingId: string }): void;
}

const shareSlugSchema = refusedAs('notFound', Joi.string().alphanum().length(SHARE_SLUG_LENGTH));

export const passwordSchema = refusedAs(
  'invalidPassword',
  lineSchema.min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
);

export const openRecordingSchema = Joi.object({
  shareSlug: shareSlugSchema.required(),
  password: Joi.string().empty(Joi.valid('', null)),
});

export const signThumbnailsSchema = Joi.object({
  recordingIds: Joi.array().items(recordingIdSchema).max(MAX_THUMBNAILS_PER_SIGNING).required(),
});

export const deleteRecordingSchema = Joi.object({ recordingId: recordingIdSchema.required() });

/** It alone refuses an unknown field: a misspelt restriction must not pass for one that was set. */
export const setSharingSchema = Joi.object({
  recordingId: recordingIdSchema.required(),
  visibility: optional(Joi.valid('public', 'private')),
  password: passwordSchema.allow(null),
  spaceId: idSchema.allow(null),
}).prefs({ stripUnknown: false });
