import type { LibraryContext, Recording } from '@showfinch/contracts';
import { useState } from 'react';
import { useLive, type LiveResult } from '../../hooks/use-live';
import { useUser } from '../../hooks/use-session';
import { LIBRARY_PAGE_SIZE, liveLibrary } from '../../services/recordings-service';

export interface Library extends LiveResult<Recording[]> {
  hasMore: boolean;
  loadMore(): void;
}

/**
 * The newest recordings, live. A longer list is a new listener that reads from the top, so each
 * doubles the last: the reads then stay within a small multiple of what was scrolled past.
 */
export function useLibrary(context: LibraryContext, folderId: string | null): Library {
  const { id: uid } = useUser();
  const [shorterList, setShorterList] = useState<Recording[]>();
  const count = shorterList ? shorterList.length * 2 : LIBRARY_PAGE_SIZE;
  const list = useLive({
    key: ['space', context.spaceId, 'recordings', folderId, count],
    live: (backend) => liveLibrary(backend, { uid, context, folderId, count }),
    keepOffline: !shorterList,
  });
  const isFull = list.data?.length === count;
  return {
    ...list,
    data: list.data ?? shorterList,
    hasMore: list.data ? isFull : shorterList !== undefined,
    loadMore() {
      if (isFull) setShorterList(list.data);
    },
  };
}
