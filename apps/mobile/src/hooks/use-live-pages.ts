import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Backend } from '../services/backend';
import type { Live } from '../services/live';
import { PAGE_SIZE } from '../services/page-size';
import type { CacheKey } from '../stores/offline-cache';
import { useLive, type LiveResult } from './use-live';
import { useRuntime } from './use-runtime';

interface PagesOptions<Item> {
  key: CacheKey;
  live(backend: Backend, count: number): Live<Item[]>;
}

/**
 * A live list whose first page is kept on the phone. A longer list is a new listener that reads
 * from the top, so each doubles the last, which keeps the reads in proportion to the scrolling.
 */
export function useLivePages<Item>({
  key,
  live,
}: PagesOptions<Item>): LiveResult<Item[]> & { isLoadingMore: boolean; loadMore(): void } {
  const { queries } = useRuntime();
  const keyHash = hashKey(key);
  const [wanted, setWanted] = useState({ keyHash, count: PAGE_SIZE });
  const count = wanted.keyHash === keyHash ? wanted.count : PAGE_SIZE;
  const result = useLive({
    key: [...key, count],
    live: (backend) => live(backend, count),
    keepOffline: count === PAGE_SIZE,
  });

  return {
    ...result,
    data: result.data ?? queries.getQueryData([...key, count / 2]),
    isLoadingMore: count > PAGE_SIZE && !result.data,
    loadMore() {
      if (result.data?.length === count) setWanted({ keyHash, count: count * 2 });
    },
  };
}
