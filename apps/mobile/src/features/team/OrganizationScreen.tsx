import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { ScrollScreen } from '../../components/Screen';
import { useLive } from '../../hooks/use-live';
import { useDropTeam, useTeams } from '../../hooks/use-teams';
import { liveMembers } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';
import { InvitationList } from './InvitationList';
import { LeaveOrganization } from './LeaveOrganization';
import { MemberList } from './MemberList';
import { OwnerActions } from './OwnerActions';
import { SpaceList } from './SpaceList';

export function OrganizationScreen({ route }: StaticScreenProps<{ orgId: string }>): ReactNode {
  const { t } = useTranslation();
  const teams = useTeams();
  const team = teams.data?.find(({ id }) => id === route.params.orgId);
  useCloseOnceOutside(teams.data && team !== undefined);
  return (
    <ScrollScreen header={<BackHeader title={team?.name ?? t('team.title')} />}>
      {team ? <Sections team={team} /> : <LoadState of={teams} />}
    </ScrollScreen>
  );
}

function Sections({ team }: { team: Team }): ReactNode {
  const found = useLive({
    key: ['members', team.id],
    live: (backend) => liveMembers(backend, team.id),
  });
  useDropTeam(team.id, found.error?.code === 'notAllowed');
  if (!found.data) return <LoadState of={found} />;
  const members = [...found.data].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const isOwner = team.role === 'owner';
  return (
    <>
      <MemberList team={team} members={members} />
      {isOwner && <InvitationList team={team} />}
      <SpaceList team={team} />
      {isOwner ? <OwnerActions team={team} members={members} /> : <LeaveOrganization team={team} />}
    </>
  );
}

/** A new organization's screen opens before its membership arrives, so only losing one closes it. */
function useCloseOnceOutside(isMember: boolean | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wasMember = useRef(false);
  useEffect(() => {
    if (isMember) wasMember.current = true;
    if (isMember === false && wasMember.current && isFocused) navigation.goBack();
  }, [isMember, isFocused, navigation]);
}
