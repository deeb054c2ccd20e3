import { emailSchema } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { requestCode } from '../../services/sign-in-service';
import { tw } from '../../theme/tw';
import { errorCodeOf } from '../../utils/app-error';
import { Welcome } from './Welcome';

interface EmailStepProps {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email } });
  const send = useAction(requestCode, { onSuccess: (_, sentTo) => onSent(sentTo) });
  const submit = handleSubmit((form) => {
    if (!send.isPending) send.mutate(form.email.trim());
  });
  const wasSentLately = send.isError && errorCodeOf(send.error) === 'tooManyRequests';

  return (
    <Welcome title={t('common.appName')} text={t('signIn.tagline')}>
      <Field
        control={control}
        name="email"
        label={t('signIn.email')}
        schema={emailSchema}
        error={send.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.sendCode')} busy={send.isPending} onPress={submit} />
      {wasSentLately && (
        <Button
          look="secondary"
          label={t('signIn.haveCode')}
          onPress={() => onSent(send.variables)}
        />
      )}
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t('signIn.emailHint')}
      </Text>
    </Welcome>
  );
}
