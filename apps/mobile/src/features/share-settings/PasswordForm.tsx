import { passwordSchema, type Recording } from '@showfinch/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Field } from '../../components/Field';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Row } from '../../components/Row';
import { useToast } from '../../hooks/use-toast';
import { LIMITS } from '../../i18n/error-message';
import { tw } from '../../theme/tw';
import { useSharingChange } from './use-sharing-change';

export function PasswordForm({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const change = useSharingChange(recording);
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues: { password: '' } });
  const state = recording.hasPassword ? 'on' : 'off';
  const isClearing = change.variables?.password === null;

  function setPassword(password: string | null): void {
    function onSuccess(): void {
      reset();
      Keyboard.dismiss();
      toast(t(password === null ? 'sharing.password.cleared' : 'sharing.password.saved'));
    }
    if (!change.isPending) change.mutate({ password }, { onSuccess });
  }
  const save = handleSubmit(({ password }) => setPassword(password));

  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={t('sharing.password.title')} />
      <Card style={tw`pt-1.5`}>
        <Row
          icon={KeyRound}
          tone={recording.hasPassword ? 'green' : 'blue'}
          title={t(`sharing.password.${state}.title`)}
          subtitle={t(`sharing.password.${state}.text`)}
        />
        {/* Not masked: it is typed once, to be told to others, and can't be read back. */}
        <Field
          control={control}
          name="password"
          label={t('sharing.password.label')}
          placeholder={t('sharing.password.hint', LIMITS)}
          schema={passwordSchema}
          error={change.error}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => save()}
        />
        <View style={tw`flex-row flex-wrap gap-3`}>
          {recording.hasPassword && (
            <Button
              look="neutral"
              label={t('sharing.password.clear')}
              busy={change.isPending && isClearing}
              onPress={() => setPassword(null)}
              style={tw`grow`}
            />
          )}
          <Button
            label={t('common.save')}
            busy={change.isPending && !isClearing}
            onPress={save}
            style={tw`grow`}
          />
        </View>
      </Card>
      <LeaveGuard
        when={formState.isDirty}
        title={t('sharing.password.unsaved.title')}
        text={t('sharing.password.unsaved.text')}
        leaveLabel={t('sharing.password.unsaved.leave')}
      />
    </View>
  );
}
