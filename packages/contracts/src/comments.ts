import { refusedAs, textSchema } from './fields';

export const MAX_COMMENT_LENGTH = 2000;
export const REACTION_EMOJI = ['👍', '❤️', '😂', '🎉', '😮', '👀'] as const;

export type ReactionEmoji = (typeof REACTION_EMOJI)[number];

/**
 * `recordings/{recordingId}/comments/{id}`. Its author deletes it by writing `DELETED_COMMENT` over
 * it. That leaves a placeholder, which the server removes once it has no replies.
 */
export interface Comment {
  id: string;
  recordingId: string;
  authorId: string | null;
  authorName: string;
  parentId: string | null;
  /** A time in the master. A reply has its root's. */
  timestampMs: number;
  body: string;
  deleted: boolean;
  createdAt: number;
}

export const DELETED_COMMENT = { authorId: null, authorName: '', body: '', deleted: true } as const;

/** `recordings/{recordingId}/reactions/{reactionId(...)}` */
export interface Reaction {
  id: string;
  recordingId: string;
  userId: string;
  emoji: ReactionEmoji;
  /** A time in the master. */
  timestampMs: number;
}

/** The rules demand this id, which allows one reaction for each user, emoji and second. */
export function reactionId(userId: string, emoji: ReactionEmoji, timestampMs: number): string {
  return `${userId}_${emoji}_${Math.floor(timestampMs / 1000)}`;
}

export const commentBodySchema = refusedAs('invalidComment', textSchema.max(MAX_COMMENT_LENGTH));
