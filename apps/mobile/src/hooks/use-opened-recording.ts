import { isRefusalCode, type OpenedRecording, type Recording } from '@showfinch/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { openRecording } from '../services/recordings-service';
import { errorCodeOf } from '../utils/app-error';
import { useRecording } from './use-recording';
import { useRuntime } from './use-runtime';
import { useTeams } from './use-teams';

const UNFINISHED_POLL_MS = 5000;
const FINISHED_POLL_MS = 60_000;

/** When one of these changes, what `openRecording` gave is out of date. */
const TELLING_FIELDS = [
  'status',
  'failureReason',
  'version',
  'masterReady',
  'insightsState',
] as const;

export interface Opening {
  opened: OpenedRecording | undefined;
  /** Why the latest try failed. An earlier answer stays in `opened`. */
  error: Error | null;
  /** Asks the server again, and gives nothing if that fails. */
  reopen(): Promise<OpenedRecording | undefined>;
}

/** What the server lets this viewer see of a link, kept up to date. */
export function useOpenedRecording(shareSlug: string | null, password?: string): Opening {
  const { backend } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: ['opened', shareSlug, password],
    queryFn: shareSlug ? () => openRecording(backend, shareSlug, password) : skipToken,
    refetchInterval: ({ state }) => pollInterval(state.data, state.error),
    // Its URLs run out, so it is of no use to the next visit.
    gcTime: 0,
  });

  const mayListen = data !== undefined && data.role !== 'guest';
  const live = useRecording(data?.recordingId ?? '', mayListen);
  const recording = mayListen ? live.data : undefined;
  const teams = useTeams().data;
  const hasLeft =
    data?.role === 'member' && recording && teams?.every(({ id }) => id !== recording.orgId);
  const isWithdrawn = hasLeft || recording === null || live.error?.code === 'notAllowed';
  const news = recording && data ? newsIn(recording, data) : '';
  useEffect(() => {
    if (news || isWithdrawn) void refetch();
  }, [news, isWithdrawn, refetch]);

  const reopen = useCallback(async () => {
    const result = await refetch();
    return result.isError ? undefined : result.data;
  }, [refetch]);

  const opened =
    data && recording ? { ...data, title: recording.title, viewCount: recording.viewCount } : data;
  return { opened, error, reopen };
}

function newsIn(recording: Recording, opened: OpenedRecording): string {
  return TELLING_FIELDS.filter((field) => recording[field] !== opened[field])
    .map((field) => `${field}=${recording[field]}`)
    .join();
}

function pollInterval(opened: OpenedRecording | undefined, error: Error | null): number | false {
  if (!opened) return false;
  // A refusal would only be repeated, but news that failed to arrive must not be missed.
  if (error) return !isRefusalCode(errorCodeOf(error)) && UNFINISHED_POLL_MS;
  // A guest can't listen to the recording, and so has to keep asking.
  if (opened.role !== 'guest') return false;
  const isFinished = opened.status === 'failed' || opened.insightsState !== 'pending';
  return isFinished ? FINISHED_POLL_MS : UNFINISHED_POLL_MS;
}
