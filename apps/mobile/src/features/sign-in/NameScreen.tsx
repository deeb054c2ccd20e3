import { nameSchema } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-session';
import { signOut } from '../../services/session-service';
import { renameUser } from '../../services/user-service';
import { Welcome } from './Welcome';

/** Shows until the account has a name. */
export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { id: uid } = useUser();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  const save = useAction((backend, name: string) => renameUser(backend, uid, name));
  const submit = handleSubmit(({ name }) => save.mutate(nameSchema.validate(name).value));
  return (
    <Welcome title={t('signIn.nameTitle')} text={t('signIn.nameText')}>
      <Field
        autoFocus
        control={control}
        name="name"
        label={t('signIn.name')}
        schema={nameSchema}
        error={save.error}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.continue')} busy={save.isPending} onPress={submit} />
      <Button
        look="plain"
        label={t('signIn.changeEmail')}
        onPress={() => signOut(runtime.backend)}
      />
    </Welcome>
  );
}
