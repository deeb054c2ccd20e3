import type { Invitation } from '@showfinch/contracts';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../hooks/use-action';
import { useLive } from '../hooks/use-live';
import { useUser } from '../hooks/use-session';
import { useToast } from '../hooks/use-toast';
import { answerInvitation, liveInvitationsTo } from '../services/invitations-service';
import { tw } from '../theme/tw';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorText } from './ErrorText';
import { Row } from './Row';

/** A card to accept or decline each invitation that waits for the user, or nothing. */
export function PendingInvitations(): ReactNode {
  const { email } = useUser();
  const { data: invitations } = useLive({
    key: ['invitationsTo', email],
    live: (backend) => liveInvitationsTo(backend, email),
  });
  return invitations?.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, orgName, inviterName } = invitation;
  const { t } = useTranslation();
  const toast = useToast();
  const answer = useAction(async (backend, accept: boolean) => {
    await answerInvitation(backend, id, accept);
    if (accept) toast(t('team.invitation.joined', { name: orgName }));
  });

  const button = (accept: boolean): ReactNode => (
    <Button
      look={accept ? 'primary' : 'neutral'}
      label={t(accept ? 'team.invitation.accept' : 'team.invitation.decline')}
      busy={answer.isPending && answer.variables === accept}
      disabled={answer.isPending}
      onPress={() => answer.mutate(accept)}
      style={tw`flex-1`}
    />
  );
  return (
    <Card style={tw`gap-2 pt-1.5`}>
      <Row
        icon={MailOpen}
        tone="purple"
        title={t('team.invitation.title', { name: orgName })}
        subtitle={t('team.invitation.from', { name: inviterName })}
      />
      <ErrorText error={answer.error} />
      <View style={tw`flex-row gap-3`}>
        {button(false)}
        {button(true)}
      </View>
    </Card>
  );
}
