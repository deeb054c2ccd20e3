import {
  toVersionTime,
  type Comment,
  type OpenedRecording,
  type Range,
  type Reaction,
} from '@showfinch/contracts';
import { useMemo } from 'react';
import { useLive } from '../../hooks/use-live';
import { liveComments, liveReactions } from '../../services/comments-service';
import { inThreadOrder } from './threads';

/** With its moment in the version on screen. */
export type Timed<Item> = Item & { atMs: number };

export interface Discussion {
  /** In the order to show them. */
  comments: Timed<Comment>[];
  reactions: Timed<Reaction>[];
  isLoaded: boolean;
  error: unknown;
  refetch(): void;
}

/** A recording's comments and reactions as they arrive. A guest gets none. */
export function useDiscussion(opened: OpenedRecording | undefined): Discussion {
  const { recordingId = '', keptRanges = null, role = 'guest' } = opened ?? {};
  const enabled = role !== 'guest';
  const stored = useLive({
    key: ['comments', recordingId, role],
    live: (backend) => liveComments(backend, recordingId),
    enabled,
  });
  const storedReactions = useLive({
    key: ['reactions', recordingId, role],
    live: (backend) => liveReactions(backend, recordingId),
    enabled,
  });

  return {
    comments: useMemo(
      () => inThreadOrder(timed(stored.data, keptRanges)),
      [stored.data, keptRanges],
    ),
    reactions: useMemo(
      () => timed(storedReactions.data, keptRanges),
      [storedReactions.data, keptRanges],
    ),
    isLoaded: stored.data !== undefined,
    error: stored.error,
    refetch: stored.refetch,
  };
}

function timed<Item extends { timestampMs: number }>(
  items: Item[] | undefined,
  keptRanges: Range[] | null,
): Timed<Item>[] {
  return (items ?? []).map((item) => ({
    ...item,
    atMs: toVersionTime(keptRanges, item.timestampMs),
  }));
}
