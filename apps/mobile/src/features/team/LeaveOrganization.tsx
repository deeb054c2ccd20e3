import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { useUser } from '../../hooks/use-session';
import { leaveOrganization } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';
import { SendBackDialog } from './SendBackDialog';

export function LeaveOrganization({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={DoorOpen}
          tone="red"
          title={t('team.leave.action')}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      {isAsking && (
        <SendBackDialog
          action="leave"
          icon={DoorOpen}
          name={team.name}
          scope={{ orgId: team.id, userId }}
          onConfirm={(backend) => leaveOrganization(backend, team.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
