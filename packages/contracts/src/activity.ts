import Joi from 'joi';
import { idSchema, optional } from './fields';
import { recordingIdSchema, type Recording } from './recordings';
import { openRecordingSchema } from './sharing';
import type { LibraryContext } from './teams';

export const CHART_DAYS = 30;

interface Actor {
  actorId: string;
  actorName: string;
}

export interface RecordingNews extends Actor {
  kind: 'video' | 'comment' | 'reply' | 'reaction';
  recordingId: string;
  recordingTitle: string;
  /** The organization through which the reader sees the recording. Null for its owner. */
  orgId: string | null;
  commentId: string | null;
  /** A time in the master. */
  timestampMs: number;
  /** The start of the comment, or the emoji. */
  excerpt: string;
}

export interface InvitationNews extends Actor {
  kind: 'invitation';
  invitationId: string;
  orgName: string;
}

/** `users/{uid}/inbox/{id}`. Its user writes `read`; the server writes the rest. */
export type InboxItem = (RecordingNews | InvitationNews) & {
  id: string;
  read: boolean;
  createdAt: number;
  expiresAt: number;
};

export type Counts = Pick<Recording, 'viewCount' | 'commentCount' | 'reactionCount'>;

export interface DayViews {
  /** A day in UTC, as `2027-01-31`. */
  day: string;
  views: number;
}

export interface Stats {
  totals: Counts;
  /** The last `CHART_DAYS` days, ending today. */
  viewsByDay: DayViews[];
}

export interface ActivityApi {
  /**
   * Counts the caller as today's viewer of a recording that they may watch. A signed-out client
   * sends a random `viewerId` that it keeps.
   */
  countView(request: { shareSlug: string; password?: string; viewerId?: string }): void;
  getStats(request: LibraryContext): Stats;
  getRecordingStats(request: { recordingId: string }): Stats;
}

export const countViewSchema = openRecordingSchema.keys({ viewerId: optional(idSchema) });

export const getRecordingStatsSchema = Joi.object({ recordingId: recordingIdSchema.required() });
