import { passwordSchema } from '@showfinch/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { openRecording } from '../../services/recordings-service';

interface PasswordGateProps {
  shareSlug: string;
  /** Gets a password that the server has accepted. */
  onUnlock(password: string): void;
}

export function PasswordGate({ shareSlug, onUnlock }: PasswordGateProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const unlock = useAction(
    (backend, password: string) => openRecording(backend, shareSlug, password),
    {
      onSuccess: (_opened, password) => onUnlock(password),
    },
  );
  const submit = handleSubmit(({ password }) => unlock.mutate(password));

  return (
    <EmptyState
      icon={KeyRound}
      tone="purple"
      title={t('player.password.title')}
      text={t('errors.passwordRequired')}
    >
      <Field
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        name="password"
        label={t('player.password.label')}
        schema={passwordSchema}
        error={unlock.error}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('player.password.watch')} busy={unlock.isPending} onPress={submit} />
    </EmptyState>
  );
}
