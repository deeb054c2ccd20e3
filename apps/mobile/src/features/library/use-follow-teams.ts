import { useEffect } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import { useTeams } from '../../hooks/use-teams';
import { settlePlace } from './settle-place';

/** Leaves a space that is no longer the user's, and forgets all that was kept of it. */
export function useFollowTeams(): void {
  const { session, queries, offlineCache } = useRuntime();
  const teams = useTeams().data;

  useEffect(() => {
    if (!teams) return;
    const { place, setPlace } = session.getState();
    setPlace(settlePlace(place, teams));

    const spaces = teams.flatMap((team) => team.spaces);
    const isOfLostSpace = ([kind, spaceId]: readonly unknown[]): boolean =>
      kind === 'space' && spaceId !== null && !spaces.some(({ id }) => id === spaceId);
    queries.removeQueries({ predicate: ({ queryKey }) => isOfLostSpace(queryKey) });
    void offlineCache.remove(isOfLostSpace);
  }, [teams, session, queries, offlineCache]);
}
