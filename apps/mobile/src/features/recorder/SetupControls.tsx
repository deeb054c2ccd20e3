import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CAPTURE_MODES } from '../../capture/live-take';
import { Segments } from '../../components/Segments';
import { useRuntime } from '../../hooks/use-runtime';
import { useToast } from '../../hooks/use-toast';
import { ShutterRow } from './ShutterRow';
import type { Setup } from './use-setup';

export function SetupControls({ setup }: { setup: Setup }): ReactNode {
  const { t } = useTranslation();
  const { recorder, ports } = useRuntime();
  const toast = useToast();
  const { mode, facing, withMicrophone, choosesMicrophone } = setup;

  async function start(): Promise<void> {
    const isUnasked = setup.permissions?.microphone === 'unasked';
    if (choosesMicrophone && withMicrophone && isUnasked)
      await ports.permissions.request('microphone');
    await recorder.start({ mode, facing, withMicrophone });
  }

  return (
    <>
      <Segments
        onStage
        options={CAPTURE_MODES.map((value) => ({ value, label: t(`recorder.modes.${value}`) }))}
        value={mode}
        onChange={setup.setMode}
      />
      <ShutterRow
        action="start"
        disabled={!setup.canStart}
        onPress={() => start().catch(() => toast(t('recorder.startFailed')))}
        before={
          choosesMicrophone && {
            icon: withMicrophone ? Mic : MicOff,
            color: withMicrophone ? 'white' : 'stageAmber',
            label: t(withMicrophone ? 'recorder.mute' : 'recorder.unmute'),
            disabled: setup.permissions?.microphone === 'denied',
            onPress: setup.toggleMicrophone,
          }
        }
        after={
          mode === 'camera' && {
            icon: SwitchCamera,
            label: t(`recorder.switchFrom.${facing}`),
            onPress: setup.switchCamera,
          }
        }
      />
    </>
  );
}
