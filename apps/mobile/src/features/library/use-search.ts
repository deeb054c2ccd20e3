import type { LibraryContext, SearchHit } from '@showfinch/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useRuntime } from '../../hooks/use-runtime';
import { searchRecordings } from '../../services/search-service';

const TYPING_PAUSE_MS = 250;

/** Searches once typing pauses, and again on coming back from a hit, which may have changed. */
export function useSearch(query: string, context: LibraryContext): UseQueryResult<SearchHit[]> {
  const { backend } = useRuntime();
  return useQuery({
    queryKey: ['search', context.spaceId, query],
    async queryFn({ signal }) {
      // The next key press cancels this query while it waits, and then its result is not used.
      await new Promise<void>((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? [] : searchRecordings(backend, context, query);
    },
    enabled: useIsFocused(),
    // The last hits stay up while the next load, but never those of another context.
    placeholderData: (hits, last) =>
      last?.queryKey[1] === context.spaceId && hits?.length ? hits : undefined,
    gcTime: 0,
  });
}
