import type { Recording } from '@showfinch/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRuntime } from './use-runtime';

const SHORTEST_RENEWAL_MS = 60_000;

interface ThumbnailSource {
  url: string | null;
  /** For a picture that failed to load, since its URL may have run out. */
  renew(): void;
}

/** A new URL would load the picture again, so one is kept for as long as it works. */
export function useThumbnail(recording: Pick<Recording, 'id' | 'thumbnailKey'>): ThumbnailSource {
  const { signThumbnail } = useRuntime();
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['thumbnail', recording.thumbnailKey],
    queryFn: recording.thumbnailKey ? () => signThumbnail(recording.id) : skipToken,
    staleTime: Infinity,
  });
  return {
    url: data ?? null,
    renew() {
      if (Date.now() - dataUpdatedAt > SHORTEST_RENEWAL_MS) void refetch();
    },
  };
}
