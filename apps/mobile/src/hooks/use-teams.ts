import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { liveTeams, type Team } from '../services/teams-service';
import { useLive, type LiveResult } from './use-live';
import { useRuntime } from './use-runtime';
import { useUser } from './use-session';

export function useTeams(): LiveResult<Team[]> {
  const { id: uid } = useUser();
  return useLive({
    key: ['teams', uid],
    live: (backend) => liveTeams(backend, uid),
    keepOffline: true,
  });
}

/** Drops a team that refuses the user, without waiting to hear that the membership has ended. */
export function useDropTeam(orgId: string, isRefused: boolean): void {
  const { id: uid } = useUser();
  const { queries } = useRuntime();
  useEffect(() => {
    if (!isRefused) return;
    queries.setQueryData<Team[]>(['teams', uid], (teams) =>
      teams?.filter(({ id }) => id !== orgId),
    );
  }, [isRefused, orgId, queries, uid]);
}

/** A space's name, or "My Caps" for none. */
export function useSpaceName(spaceId: string | null): string {
  const { t } = useTranslation();
  const spaces = useTeams().data?.flatMap((team) => team.spaces);
  if (!spaceId) return t('common.myCaps');
  return spaces?.find((space) => space.id === spaceId)?.name ?? '';
}
