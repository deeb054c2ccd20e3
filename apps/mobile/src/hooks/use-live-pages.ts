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
  /** Whether the first page is kept on the phone, as it is by default. */
  keepOffline?: boolean;
}

/**
 * A live list that grows at its end. A longer list is a new listener that reads from the top,
 * so each doubles the last, which keeps the reads in proportion to the scrolling.
 */
export function useLivePages<Item>({
  key,
  live,
  keepOffline = true,
}: PagesOptions<Item>): LiveResult<Item[]> & { isLoadingMore: boolean; loadMore(): void } {
  const { queries } = useRuntime();
  const keyHash = hashKey(key);
  const [wanted, setWanted] = useState({ keyHash, count: PAGE_SIZE });
  const count = wanted.keyHash === keyHash ? wanted.count : PAGE_SIZE;
  const result = useLive({
    key: [...key, count],
    live: (backend) => live(backend, count),
    keepOffline: keepOffline && count === PAGE_SIZE,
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
