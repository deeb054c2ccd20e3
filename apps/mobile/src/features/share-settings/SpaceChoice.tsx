import type { Recording } from '@showfinch/contracts';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { LoadState } from '../../components/LoadState';
import { ChoiceRow } from '../../components/Row';
import { useTeams } from '../../hooks/use-teams';
import { useSharingChange } from './use-sharing-change';

export function SpaceChoice({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const teams = useTeams();
  const change = useSharingChange(recording);
  const places = [
    { spaceId: null, title: t('common.myCaps'), subtitle: t('sharing.space.none') },
    ...(teams.data ?? []).flatMap((team) =>
      team.spaces.map((space) => ({ spaceId: space.id, title: space.name, subtitle: team.name })),
    ),
  ];

  function moveTo(spaceId: string | null): void {
    if (spaceId !== recording.spaceId) change.mutate({ spaceId });
  }

  return (
    <>
      <RowGroup title={t('sharing.space.title')}>
        {places.map(({ spaceId, ...names }) => (
          <ChoiceRow
            key={spaceId ?? 'myCaps'}
            {...names}
            icon={spaceId ? Users : User}
            tone={spaceId ? 'purple' : 'blue'}
            chosen={spaceId === recording.spaceId}
            busy={change.isPending && change.variables.spaceId === spaceId}
            disabled={change.isPending}
            onPress={() => moveTo(spaceId)}
          />
        ))}
      </RowGroup>
      {!teams.data && <LoadState of={teams} />}
      <ErrorText error={change.error} />
    </>
  );
}
