import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-session';
import { deleteAccount } from '../../services/user-service';
import { signOut } from '../../services/session-service';

const CONFIRMATION = 'DELETE';

const LOSSES = [
  { kind: 'recordings', icon: Video },
  { kind: 'comments', icon: MessageCircle },
  { kind: 'memberships', icon: Users },
] as const;

export function DeletionForm(): ReactNode {
  const { t } = useTranslation();
  const { id: uid, email } = useUser();
  const { queue } = useRuntime();
  const { control } = useForm({ defaultValues: { word: '' } });
  const isConfirmed = useWatch({ control, name: 'word' }).trim() === CONFIRMATION;
  const deletion = useAction(async (backend) => {
    await deleteAccount(backend);
    await Promise.all([queue.erase(uid), signOut(backend)]);
  });

  return (
    <>
      <RowGroup title={t('settings.deletion.lossesTitle')}>
        {LOSSES.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            tone="amber"
            title={t(`settings.deletion.losses.${kind}.title`)}
            subtitle={t(`settings.deletion.losses.${kind}.text`)}
          />
        ))}
      </RowGroup>
      <Card>
        <Text>{t('settings.deletion.warning', { email })}</Text>
        <Field
          control={control}
          name="word"
          label={t('settings.deletion.confirmLabel', { word: CONFIRMATION })}
          error={deletion.error}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          look="danger"
          label={t('settings.deletion.action')}
          disabled={!isConfirmed}
          busy={deletion.isPending}
          onPress={deletion.mutate}
        />
      </Card>
    </>
  );
}
