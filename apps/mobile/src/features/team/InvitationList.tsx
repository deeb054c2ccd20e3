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
import { useLive } from '../../hooks/use-live';
import { formatAge } from '../../i18n/format';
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
          <Row
            key={invitation.id}
            icon={Mail}
            tone="amber"
            title={invitation.email}
            subtitle={t('team.invited', { age: formatAge(invitation.createdAt) })}
            trailing={
              <IconButton
                icon={X}
                label={t('team.withdraw.action', { email: invitation.email })}
                color="secondary"
                onPress={() => setWithdrawing(invitation)}
              />
            }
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
