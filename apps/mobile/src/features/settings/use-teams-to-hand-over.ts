import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../hooks/use-runtime';
import { countMembers } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';

/** The organizations that the user owns and others belong to, which a deletion would strand. */
export function useTeamsToHandOver(teams: Team[] | undefined): UseQueryResult<Team[]> {
  const { backend } = useRuntime();
  const owned = teams?.filter(({ role }) => role === 'owner');

  async function withOtherMembers(candidates: Team[]): Promise<Team[]> {
    const counts = await Promise.all(candidates.map(({ id }) => countMembers(backend, id)));
    return candidates.filter((_team, index) => counts[index] !== 1);
  }

  return useQuery({
    queryKey: ['teamsToHandOver', owned],
    queryFn: owned ? () => withOtherMembers(owned) : skipToken,
    // Asks again when the user comes back from an organization's screen.
    subscribed: useIsFocused(),
  });
}
