import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from '../services/backend';
import type { Live } from '../services/live';
import type { CacheKey } from '../stores/offline-cache';
import { AppError } from '../utils/app-error';
import { useRuntime } from './use-runtime';

/** A listener reports no error while its server can't be reached. It only stays silent. */
const PATIENCE_MS = 12_000;

interface LiveOptions<Value> {
  /** Names the value. A new key starts a new listener. */
  key: CacheKey;
  live(backend: Backend): Live<Value>;
  enabled?: boolean;
  /** Keeps the last value on the phone, to show before the server answers. */
  keepOffline?: boolean;
}

export interface LiveResult<Value> {
  /** Undefined until the first value. After a passing error, the last value stays. */
  data: Value | undefined;
  error: AppError | null;
  isRefetching: boolean;
  refetch(): void;
}

/** A Firestore listener as a query. */
export function useLive<Value>(options: LiveOptions<Value>): LiveResult<Value> {
  const { key, live, enabled = true, keepOffline = false } = options;
  const { backend, queries, offlineCache } = useRuntime();
  const { data } = useQuery<Value>({ queryKey: key, queryFn: skipToken });
  const [error, setError] = useState<AppError | null>(null);
  const [round, setRound] = useState(0);
  const [answeredRound, setAnsweredRound] = useState(0);

  const listen = useEffectEvent((): Unsubscribe => {
    let wantsSaved = keepOffline && queries.getQueryData(key) === undefined;
    if (wantsSaved) {
      void offlineCache.read<Value>(key).then((saved) => {
        if (wantsSaved) queries.setQueryData(key, saved);
      });
    }

    const silence = setTimeout(() => answer(new AppError('offline')), PATIENCE_MS);

    function answer(failure: AppError | null): void {
      clearTimeout(silence);
      setError(failure);
      setAnsweredRound(round);
    }

    const stop = live(backend)(
      (value) => {
        wantsSaved = false;
        queries.setQueryData(key, value);
        if (keepOffline) void offlineCache.write(key, value);
        answer(null);
      },
      (failure) => {
        if (failure.code === 'notAllowed')
          void queries.resetQueries({ queryKey: key, exact: true });
        answer(failure);
      },
    );

    return () => {
      wantsSaved = false;
      clearTimeout(silence);
      setError(null);
      stop();
    };
  });

  const keyHash = hashKey(key);
  useEffect(() => (enabled ? listen() : undefined), [keyHash, enabled, round]);

  const refetch = useCallback(() => setRound((count) => count + 1), []);
  return { data, error, isRefetching: answeredRound < round, refetch };
}
