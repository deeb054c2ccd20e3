/** `users/{uid}/inbox/{id}`. Its user writes `read`; the server writes the rest. */
export interface InboxItem {
  id: string;
  kind: 'video' | 'comment' | 'reply' | 'reaction' | 'invitation';
  actorId: string;
  actorName: string;
  read: boolean;
  createdAt: number;
}

export interface ActivityApi {
  /** Counts the caller as today's viewer of a recording that they may watch. */
  countView(request: { shareSlug: string; password?: string }): void;
}
