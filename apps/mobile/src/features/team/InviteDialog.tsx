import { MAX_INVITATIONS_AT_ONCE } from '@showfinch/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AnnouncedText } from '../../components/AnnouncedText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { i18n } from '../../i18n';
import { inviteMembers } from '../../services/invitations-service';
import { tw } from '../../theme/tw';
import { readAddresses, type PastedAddresses } from './pasted-addresses';

export function InviteDialog({ orgId, onClose }: { orgId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setValue } = useForm({ defaultValues: { text: '' } });
  const addresses = readAddresses(useWatch({ control, name: 'text' }));
  const invite = useAction((backend) => inviteMembers(backend, orgId, addresses.emails), {
    onSuccess({ undeliverable }) {
      if (undeliverable.length === 0) onClose();
      else setValue('text', undeliverable.join(', '));
    },
  });
  const problem = problemWith(addresses, invite.data?.undeliverable ?? []);

  return (
    <Dialog
      icon={UserPlus}
      title={t('team.invite.title')}
      text={t('team.invite.text')}
      onClose={onClose}
    >
      <Field
        autoFocus
        multiline
        control={control}
        name="text"
        label={t('team.invite.label')}
        error={invite.error}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        textAlignVertical="top"
        style={tw`h-28 py-3`}
      />
      {formState.isSubmitted && problem !== null && (
        <AnnouncedText variant="caption" color="red">
          {problem}
        </AnnouncedText>
      )}
      <Button
        label={t('team.invite.send', { count: addresses.emails.length })}
        busy={invite.isPending}
        onPress={handleSubmit(() => {
          if (problem === null) invite.mutate();
        })}
      />
    </Dialog>
  );
}

function problemWith(
  { emails, mistyped }: PastedAddresses,
  undeliverable: string[],
): string | null {
  const unknown = emails.filter((email) => undeliverable.includes(email));
  if (unknown.length > 0) return i18n.t('team.invite.undeliverable', { list: unknown.join(', ') });
  if (mistyped.length > 0) {
    return i18n.t('team.invite.mistyped', { count: mistyped.length, list: mistyped.join(', ') });
  }
  if (emails.length > MAX_INVITATIONS_AT_ONCE) {
    return i18n.t('team.invite.tooMany', { limit: MAX_INVITATIONS_AT_ONCE });
  }
  return emails.length === 0 ? i18n.t('errors.invalidEmail') : null;
}
