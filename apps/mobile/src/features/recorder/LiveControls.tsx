import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiveState } from '../../capture/live-take';
import { useRuntime } from '../../hooks/use-runtime';
import { useToast } from '../../hooks/use-toast';
import { errorMessage } from '../../i18n/error-message';
import { tw } from '../../theme/tw';
import { ShutterRow } from './ShutterRow';
import { TakeTimer } from './TakeTimer';

interface LiveControlsProps {
  live: LiveState;
  onDiscard(): void;
}

export function LiveControls({ live, onDiscard }: LiveControlsProps): ReactNode {
  const { t } = useTranslation();
  const { recorder, ports } = useRuntime();
  const toast = useToast();
  const isPaused = live.phase === 'paused';
  // Stop withdraws the system's prompt. On a camera that is starting it would be a double tap.
  const isPrompting = live.kind === 'screen' && live.phase === 'starting';
  const disabled = live.phase === 'starting' || live.phase === 'stopping';

  function togglePause(): void {
    const toggled = isPaused ? recorder.resume() : recorder.pause();
    toggled.catch((error: unknown) => toast(errorMessage(error)));
  }

  return (
    <>
      <View style={tw`min-h-13 justify-center`}>
        <TakeTimer live={live} size="pageTitle" />
      </View>
      <ShutterRow
        action="stop"
        disabled={disabled && !isPrompting}
        onPress={() => recorder.stop()}
        before={{ icon: Trash, label: t('recorder.discard.action'), disabled, onPress: onDiscard }}
        after={
          live.kind === 'camera' &&
          ports.camera.canPause && {
            icon: isPaused ? Play : Pause,
            label: t(isPaused ? 'recorder.resume' : 'recorder.pause'),
            disabled,
            onPress: togglePause,
          }
        }
      />
    </>
  );
}
