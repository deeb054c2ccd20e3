import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '../hooks/use-live';
import { useUser } from '../hooks/use-session';
import { liveInvitationsTo } from '../services/invitations-service';
import { tw } from '../theme/tw';
import { Card } from './Card';
import { InvitationAnswers } from './InvitationAnswers';
import { Row } from './Row';

/** A card to accept or decline each invitation that waits for the user, or nothing. */
export function PendingInvitations(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { data: invitations } = useLive({
    key: ['invitationsTo', email],
    live: (backend) => liveInvitationsTo(backend, email),
  });
  return invitations?.map(({ id, orgName, inviterName }) => (
    <Card key={id} style={tw`gap-2 pt-1.5`}>
      <Row
        icon={MailOpen}
        tone="purple"
        title={t('team.invitation.title', { name: orgName })}
        subtitle={t('team.invitation.from', { name: inviterName })}
      />
      <InvitationAnswers invitationId={id} orgName={orgName} />
    </Card>
  ));
}
