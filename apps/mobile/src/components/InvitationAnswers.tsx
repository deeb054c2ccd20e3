import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../hooks/use-action';
import { useToast } from '../hooks/use-toast';
import { answerInvitation } from '../services/invitations-service';
import { tw } from '../theme/tw';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface InvitationAnswersProps {
  invitationId: string;
  orgName: string;
}

export function InvitationAnswers({ invitationId, orgName }: InvitationAnswersProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const answer = useAction(async (backend, accept: boolean) => {
    await answerInvitation(backend, invitationId, accept);
    if (accept) toast(t('team.invitation.joined', { name: orgName }));
  });

  const button = (accept: boolean): ReactNode => (
    <Button
      look={accept ? 'primary' : 'neutral'}
      label={t(accept ? 'team.invitation.accept' : 'team.invitation.decline')}
      busy={answer.isPending && answer.variables === accept}
      disabled={answer.isPending || answer.isSuccess}
      onPress={() => answer.mutate(accept)}
      style={tw`grow`}
    />
  );
  return (
    <>
      <ErrorText error={answer.error} />
      <View style={tw`flex-row flex-wrap gap-3`}>
        {button(false)}
        {button(true)}
      </View>
    </>
  );
}
