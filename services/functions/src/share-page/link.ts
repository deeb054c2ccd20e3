/** What a share link's address says. */
export interface ShareLink {
  shareSlug: string;
  startSeconds: number;
}

export function linkOf(shareSlug: string, seconds: unknown): ShareLink {
  return { shareSlug, startSeconds: Number.parseFloat(String(seconds)) || 0 };
}

export function pathOf({ shareSlug, startSeconds }: ShareLink): string {
  return `/s/${shareSlug}${startSeconds > 0 ? `?t=${startSeconds}` : ''}`;
}
