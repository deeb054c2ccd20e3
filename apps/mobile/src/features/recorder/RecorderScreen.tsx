import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { useWindowShape } from '../../hooks/use-window-shape';
import { tw } from '../../theme/tw';
import { CameraStage } from './CameraStage';
import { DiscardDialog } from './DiscardDialog';
import { LiveControls } from './LiveControls';
import { RecorderHeader } from './RecorderHeader';
import { ScreenStage } from './ScreenStage';
import { SetupControls } from './SetupControls';
import { SetupNotices } from './SetupNotices';
import { useCameraGuard } from './use-camera-guard';
import { useLiveTake } from './use-live-take';
import { useSetup } from './use-setup';

export function RecorderScreen(): ReactNode {
  const live = useLiveTake();
  const setup = useSetup(live?.kind);
  const { isShort } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const [questionedId, setQuestionedId] = useState<string>();
  useCameraGuard(setQuestionedId);

  // Only styles follow the window's shape, so turning or unfolding never remounts the camera.
  return (
    <Screen onStage header={<RecorderHeader liveId={live?.id} />}>
      <View
        style={[tw`flex-1 gap-3 px-3`, isShort && tw`flex-row`, { paddingBottom: bottom + 12 }]}
      >
        <View style={tw`flex-1 gap-2`}>
          {!live && <SetupNotices setup={setup} />}
          <View style={tw`flex-1 overflow-hidden rounded-sheet bg-stageRaised`}>
            {setup.mode === 'camera' ? (
              <CameraStage setup={setup} isLive={live !== null} />
            ) : (
              <ScreenStage setup={setup} isLive={live?.phase === 'recording'} />
            )}
          </View>
        </View>
        <View style={[tw`gap-3 self-center`, isShort ? tw`w-64` : tw`w-full max-w-80`]}>
          {live ? (
            <LiveControls live={live} onDiscard={() => setQuestionedId(live.id)} />
          ) : (
            <SetupControls setup={setup} />
          )}
        </View>
      </View>
      {live && live.id === questionedId && (
        <DiscardDialog onClose={() => setQuestionedId(undefined)} />
      )}
    </Screen>
  );
}
