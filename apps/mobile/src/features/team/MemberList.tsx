import type { Membership } from '@showfinch/contracts';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Pill } from '../../components/StatusPill';
import { removeMember } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';
import { nameOf } from './member-name';
import { SendBackDialog } from './SendBackDialog';

export function MemberList({ team, members }: { team: Team; members: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState<Membership | null>(null);

  function endOfRow(member: Membership): ReactNode {
    if (member.role === 'owner') return <Pill label={t('team.roles.owner')} tone="purple" />;
    if (team.role !== 'owner') return null;
    return (
      <IconButton
        icon={UserMinus}
        label={t('team.removeMember.action', { name: nameOf(member) })}
        color="secondary"
        onPress={() => setRemoving(member)}
      />
    );
  }

  return (
    <>
      <RowGroup title={t('team.members', { count: members.length })}>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={nameOf(member)} />}
            title={nameOf(member)}
            subtitle={member.email}
            trailing={endOfRow(member)}
          />
        ))}
      </RowGroup>
      {removing && (
        <SendBackDialog
          action="removeMember"
          icon={UserMinus}
          name={nameOf(removing)}
          scope={{ orgId: team.id, userId: removing.userId }}
          onConfirm={(backend) => removeMember(backend, removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
