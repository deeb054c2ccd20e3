import type { Invitation } from '@showfinch/contracts';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAge } from '../../hooks/use-age';
import { useLive } from '../../hooks/use-live';
import { liveInvitationsFrom, withdrawInvitation } from '../../services/invitations-service';
import type { Team } from '../../services/teams-service';
import { InviteDialog } from './InviteDialog';

export function InvitationList({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { data: invitations } = useLive({
    key: ['invitationsFrom', team.id],
    live: (backend) => liveInvitationsFrom(backend, team.id),
  });
  const [isInviting, setIsInviting] = useState(false);
  const [withdrawing, setWithdrawing] = useState<Invitation | null>(null);

  return (
    <>
      <RowGroup title={t('team.invitations')}>
        <Row icon={UserPlus} title={t('team.invite.title')} onPress={() => setIsInviting(true)} />
        {invitations?.map((invitation) => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            onWithdraw={() => setWithdrawing(invitation)}
          />
        ))}
      </RowGroup>
      {isInviting && <InviteDialog orgId={team.id} onClose={() => setIsInviting(false)} />}
      {withdrawing && (
        <ConfirmDialog
          icon={Mail}
          title={t('team.withdraw.title')}
          text={t('team.withdraw.text', { email: withdrawing.email })}
          confirmLabel={t('team.withdraw.confirm')}
          onConfirm={(backend) => withdrawInvitation(backend, withdrawing.id)}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </>
  );
}

function InvitationRow(props: { invitation: Invitation; onWithdraw(): void }): ReactNode {
  const { email, createdAt } = props.invitation;
  const { t } = useTranslation();
  const age = useAge(createdAt);
  return (
    <Row
      icon={Mail}
      tone="amber"
      title={email}
      subtitle={t('team.invited', { age })}
      trailing={
        <IconButton
          icon={X}
          label={t('team.withdraw.action', { email })}
          color="secondary"
          onPress={props.onWithdraw}
        />
      }
    />
  );
}
