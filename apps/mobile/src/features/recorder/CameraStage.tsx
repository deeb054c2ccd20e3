import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { useRuntime } from '../../hooks/use-runtime';
import { tw } from '../../theme/tw';
import { StageMessage } from './StageMessage';
import type { Setup } from './use-setup';

export function CameraStage({ setup, isLive }: { setup: Setup; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useRuntime().ports.camera;
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const { permissions, cameraStatus } = setup;

  if (!permissions || (!isFocused && !isLive)) return null;
  if (permissions.camera !== 'granted')
    return <NoAccess canAsk={permissions.camera === 'unasked'} />;
  return (
    <>
      <Preview
        key={attempt}
        facing={setup.facing}
        withMicrophone={setup.withMicrophone}
        onStatus={setup.setCameraStatus}
      />
      {cameraStatus === 'opening' && <Spinner color="white" style={tw`flex-1`} />}
      {cameraStatus === 'unavailable' && (
        <StageMessage
          icon={CameraOff}
          color="stageAmber"
          title={t('recorder.camera.unavailableTitle')}
          text={t('recorder.camera.unavailableText')}
        >
          <Button label={t('common.retry')} onPress={() => setAttempt(attempt + 1)} />
        </StageMessage>
      )}
    </>
  );
}

function NoAccess({ canAsk }: { canAsk: boolean }): ReactNode {
  const { t } = useTranslation();
  const { permissions, links } = useRuntime().ports;
  return (
    <StageMessage
      icon={CameraOff}
      color="stageAmber"
      title={t('recorder.camera.deniedTitle')}
      text={t('recorder.camera.deniedText')}
    >
      {canAsk ? (
        <Button label={t('recorder.camera.allow')} onPress={() => permissions.request('camera')} />
      ) : (
        <Button label={t('recorder.openSettings')} onPress={() => links.openSystemSettings()} />
      )}
    </StageMessage>
  );
}
