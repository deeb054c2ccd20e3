import { CODE_LENGTH, isRefusalCode } from '@showfinch/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Spinner } from '../../components/Spinner';
import { useAction } from '../../hooks/use-action';
import { useBackButton } from '../../hooks/use-back-button';
import { useSession } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { requestCode, signInWithCode } from '../../services/sign-in-service';
import { errorCodeOf } from '../../utils/app-error';
import { CodeInput } from './CodeInput';
import { Welcome } from './Welcome';

interface CodeStepProps {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const setUser = useSession((session) => session.setUser);
  const [code, setCode] = useState('');
  useBackButton(onBack);

  const verify = useAction((backend, typed: string) => signInWithCode(backend, email, typed), {
    onSuccess: (user) => setUser(user),
    onError(error) {
      if (isRefusalCode(errorCodeOf(error))) setCode('');
    },
  });
  const resend = useAction((backend) => requestCode(backend, email), {
    onMutate: verify.reset,
    onSuccess: () => toast(t('signIn.resent')),
  });

  function enter(typed: string): void {
    if (verify.isPending) return;
    setCode(typed);
    resend.reset();
    if (typed.length === CODE_LENGTH) verify.mutate(typed);
  }

  return (
    <Welcome title={t('signIn.codeTitle')} text={t('signIn.codeText', { email })}>
      <CodeInput value={code} onChange={enter} isRefused={verify.isError && code === ''} />
      <ErrorText error={resend.error ?? verify.error} />
      {verify.isPending && <Spinner label={t('signIn.checking')} />}
      {verify.isError && code.length === CODE_LENGTH && (
        <Button label={t('common.retry')} onPress={() => enter(code)} />
      )}
      <Button
        look="secondary"
        label={t('signIn.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <Button look="plain" label={t('signIn.changeEmail')} onPress={onBack} />
    </Welcome>
  );
}
