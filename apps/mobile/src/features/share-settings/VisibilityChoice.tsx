import type { Recording, SharingChange, Visibility } from '@showfinch/contracts';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { ChoiceRow } from '../../components/Row';
import { useSharingChange } from './use-sharing-change';

const CHOICES = [
  { visibility: 'public', icon: Globe, tone: 'green' },
  { visibility: 'private', icon: Lock, tone: 'amber' },
] as const;

export function VisibilityChoice({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const change = useSharingChange(recording);
  const [asksAboutPassword, setAsksAboutPassword] = useState(false);

  function choose(visibility: Visibility): void {
    if (visibility === recording.visibility) return;
    if (visibility === 'private' && recording.hasPassword) setAsksAboutPassword(true);
    else change.mutate({ visibility });
  }

  function turnPrivate(more: SharingChange = {}): void {
    setAsksAboutPassword(false);
    change.mutate({ visibility: 'private', ...more });
  }

  return (
    <>
      <RowGroup title={t('sharing.visibility.title')}>
        {CHOICES.map(({ visibility, ...look }) => (
          <ChoiceRow
            key={visibility}
            {...look}
            title={t(`sharing.visibility.${visibility}.title`)}
            subtitle={t(`sharing.visibility.${visibility}.text`)}
            chosen={visibility === recording.visibility}
            busy={change.isPending && change.variables.visibility === visibility}
            disabled={change.isPending}
            onPress={() => choose(visibility)}
          />
        ))}
      </RowGroup>
      <ErrorText error={change.error} />
      {asksAboutPassword && (
        <Dialog
          icon={KeyRound}
          tone="amber"
          title={t('sharing.keepPassword.title')}
          text={t('sharing.keepPassword.text')}
          onClose={() => setAsksAboutPassword(false)}
        >
          <Button
            label={t('sharing.keepPassword.remove')}
            onPress={() => turnPrivate({ password: null })}
          />
          <Button look="secondary" label={t('sharing.keepPassword.keep')} onPress={turnPrivate} />
        </Dialog>
      )}
    </>
  );
}
