import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { useTeams } from '../../hooks/use-teams';
import type { Team } from '../../services/teams-service';
import { DeletionForm } from './DeletionForm';
import { useTeamsToHandOver } from './use-teams-to-hand-over';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BackHeader title={t('settings.deletion.title')} />}>
      <NextStep />
    </ScrollScreen>
  );
}

function NextStep(): ReactNode {
  const teams = useTeams();
  const toHandOver = useTeamsToHandOver(teams.data);
  if (!toHandOver.data) return <LoadState of={teams.data ? toHandOver : teams} />;
  return toHandOver.data.length > 0 ? <HandOverFirst teams={toHandOver.data} /> : <DeletionForm />;
}

function HandOverFirst({ teams }: { teams: Team[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={Crown}
        tone="amber"
        title={t('settings.deletion.handOverTitle')}
        text={t('settings.deletion.handOverText', { count: teams.length })}
      />
      <RowGroup>
        {teams.map(({ id, name }) => (
          <Row
            key={id}
            icon={Building}
            tone="purple"
            title={name}
            subtitle={t('settings.deletion.handOver')}
            onPress={() => navigation.navigate('Organization', { orgId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
