import { useTranslation } from 'react-i18next';
import { liveTeams, type Team } from '../services/teams-service';
import { useLive, type LiveResult } from './use-live';
import { useUser } from './use-session';

export function useTeams(): LiveResult<Team[]> {
  const { id: uid } = useUser();
  return useLive({
    key: ['teams', uid],
    live: (backend) => liveTeams(backend, uid),
    keepOffline: true,
  });
}

/** A space's name, or "My Caps" for none. */
export function useSpaceName(spaceId: string | null): string {
  const { t } = useTranslation();
  const spaces = useTeams().data?.flatMap((team) => team.spaces);
  if (!spaceId) return t('common.myCaps');
  return spaces?.find((space) => space.id === spaceId)?.name ?? '';
}
