import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import type { Opening } from '../../hooks/use-opened-recording';
import { useWindowShape } from '../../hooks/use-window-shape';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { useDiscussion } from '../comments/use-discussion';
import { LeaveGuard } from '../LeaveGuard';
import { PageGradient } from '../PageGradient';
import { Screen } from '../Screen';
import { CastButton } from './CastButton';
import { Controls } from './Controls';
import type { Facts } from './facts';
import { Markers } from './Markers';
import { NotReady } from './NotReady';
import { Overlays } from './Overlays';
import { Panel, type PanelProps } from './Panel';
import { Picture } from './Picture';
import { PictureFrame } from './PictureFrame';
import { Scrubber } from './Scrubber';
import { StageBar } from './StageBar';
import { useFullScreen } from './use-full-screen';
import { WatchHeader } from './WatchHeader';

interface WatchProps extends Pick<PanelProps, 'renderDetails' | 'firstTab'> {
  facts: Facts;
  opening: Opening;
  playback: Playback;
  /** A button at the header's end. */
  action: ReactNode;
}

/**
 * The stage and the panel of tabs, which stands under it or beside it. Every layout is the same
 * tree, so turning, unfolding and full screen restart no video and lose no draft.
 */
export function Watch({ facts, opening, playback, action, ...panel }: WatchProps): ReactNode {
  const { opened } = opening;
  const { t } = useTranslation();
  const [hasDraft, setHasDraft] = useState(false);
  const { isWide } = useWindowShape();
  const discussion = useDiscussion(opened);
  const fullScreen = useFullScreen(playback);
  const ready = opened?.playbackUrl ? opened : undefined;
  const video = ready?.kind === 'importPhoto' ? undefined : ready;
  const transcript = opened?.insights?.transcript ?? [];
  const fills = isWide || fullScreen.isOn;

  function pressPicture(): void {
    if (!video) fullScreen.toggle();
    else if (fullScreen.hidesControls) fullScreen.wake();
    else if (playback.getState().isPaused) playback.play();
    else playback.pause();
  }

  return (
    <Screen onStage>
      {fullScreen.isOn && <StatusBar hidden />}
      <View style={[tw`flex-1`, isWide && tw`flex-row`]}>
        {/* The stage gives way when the keyboard would squeeze the panel. */}
        <View style={fills ? tw`flex-1` : tw`shrink overflow-hidden`}>
          <StageBar edge="top" fullScreen={fullScreen}>
            <WatchHeader facts={facts}>
              {video && <CastButton />}
              {action}
            </WatchHeader>
          </StageBar>
          <PictureFrame aspect={ready?.aspect ?? 'landscape'} fills={fills}>
            {ready ? (
              <Picture opened={ready} playback={playback} onPress={pressPicture} />
            ) : (
              <NotReady
                status={facts.status}
                failureReason={facts.failureReason}
                opening={opening}
              />
            )}
            <Overlays
              playback={playback}
              transcript={transcript}
              reactions={discussion.reactions}
              fullScreen={fullScreen}
            />
          </PictureFrame>
          {video && (
            <StageBar edge="bottom" fullScreen={fullScreen}>
              <Scrubber playback={playback}>
                <Markers discussion={discussion} durationMs={video.durationMs} />
              </Scrubber>
              <Controls
                playback={playback}
                hasCaptions={transcript.length > 0}
                isFullScreen={fullScreen.isOn}
                onToggleFullScreen={fullScreen.toggle}
              />
            </StageBar>
          )}
        </View>
        <View
          style={[
            tw`overflow-hidden`,
            isWide
              ? tw`w-[44%] min-w-64 max-w-md rounded-tl-sheet`
              : tw`min-h-48 flex-1 rounded-t-sheet`,
            fullScreen.isOn && tw`hidden`,
          ]}
        >
          <PageGradient />
          <Panel
            {...panel}
            opened={opened}
            playback={playback}
            discussion={discussion}
            onDraftChange={setHasDraft}
          />
        </View>
      </View>
      {/* It stands outside the panel, since a dialog in a hidden tab would be hidden too. */}
      <LeaveGuard
        when={hasDraft && !fullScreen.isOn}
        title={t('comments.discardTitle')}
        text={t('comments.discardText')}
        leaveLabel={t('comments.discard')}
      />
    </Screen>
  );
}
