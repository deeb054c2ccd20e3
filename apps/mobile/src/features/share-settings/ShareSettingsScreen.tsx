import type { StaticScreenProps } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { ScrollScreen } from '../../components/Screen';
import { useRecording } from '../../hooks/use-recording';
import { Audience } from './Audience';
import { PasswordForm } from './PasswordForm';
import { SpaceChoice } from './SpaceChoice';
import { VisibilityChoice } from './VisibilityChoice';

export function ShareSettingsScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactNode {
  const { t } = useTranslation();
  const found = useRecording(route.params.recordingId);
  const recording = found.data;
  return (
    <ScrollScreen header={<BackHeader title={t('sharing.title')} />}>
      {recording === undefined && <LoadState of={found} />}
      {recording === null && (
        <EmptyState
          icon={VideoOff}
          title={t('sharing.missing.title')}
          text={t('sharing.missing.text')}
        />
      )}
      {recording && (
        <>
          <Audience recording={recording} />
          <VisibilityChoice recording={recording} />
          <PasswordForm recording={recording} />
          <SpaceChoice recording={recording} />
        </>
      )}
    </ScrollScreen>
  );
}
