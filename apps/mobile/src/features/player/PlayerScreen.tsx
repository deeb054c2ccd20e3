import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Unavailable } from '../../components/player/Unavailable';
import { ScrollScreen } from '../../components/Screen';
import { useOpenedRecording } from '../../hooks/use-opened-recording';
import { errorCodeOf } from '../../utils/app-error';
import { OpenedPlayer } from './OpenedPlayer';
import { PasswordGate } from './PasswordGate';

export function PlayerScreen({
  route,
}: StaticScreenProps<{ shareSlug: string; startMs?: number }>): ReactNode {
  const { shareSlug } = route.params;
  const { t } = useTranslation();
  const [password, setPassword] = useState<string>();
  const opening = useOpenedRecording(shareSlug, password);
  const { opened, error, reopen } = opening;

  // A refusal ends the viewing at once. A lost connection does not.
  function refusal(): ReactNode {
    switch (errorCodeOf(error)) {
      case 'passwordRequired':
      case 'wrongPassword':
        return (
          <PasswordGate
            shareSlug={shareSlug}
            onUnlock={(typed) => (typed === password ? reopen() : setPassword(typed))}
          />
        );
      case 'privateRecording':
        return <Unavailable reason="private" />;
      case 'notFound':
      case 'recordingDeleted':
        return <Unavailable reason={opened ? 'removed' : 'notFound'} />;
      default:
        return null;
    }
  }
  const refused = refusal();

  if (opened && !refused) {
    return (
      <OpenedPlayer opening={{ ...opening, opened }} params={route.params} password={password} />
    );
  }
  return (
    <ScrollScreen header={<BackHeader title={t('player.title')} />}>
      {refused ?? <LoadState of={{ error, refetch: reopen }} />}
    </ScrollScreen>
  );
}
