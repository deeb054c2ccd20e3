import type { Reaction } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeOutUp, ZoomInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import type { Timed } from '../comments/use-discussion';
import { Text } from '../Text';

const SHOWN_SECONDS = 3;
const MOST_AT_ONCE = 6;

interface ReactionOverlayProps {
  reactions: Timed<Reaction>[];
  playback: Playback;
}

/** The reactions of the last few seconds, over the picture. */
export function ReactionOverlay({ reactions, playback }: ReactionOverlayProps): ReactNode {
  const { t } = useTranslation();
  const untilMs = useStore(
    playback,
    ({ positionMs }) => (Math.floor(positionMs / 1000) + 1) * 1000,
  );
  const recent = reactions
    .filter(({ atMs }) => atMs < untilMs && atMs >= untilMs - SHOWN_SECONDS * 1000)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(-MOST_AT_ONCE);

  return (
    <View style={[tw`absolute left-3 top-2 flex-row gap-1`, { pointerEvents: 'none' }]}>
      {recent.map(({ id, emoji }) => (
        <Animated.View
          key={id}
          accessible
          aria-label={t('comments.reaction', { emoji })}
          entering={ZoomInDown}
          exiting={FadeOutUp}
          style={tw`size-11 items-center justify-center rounded-full bg-stageScrim`}
        >
          <Text allowFontScaling={false} style={tw`text-[24px] leading-8`}>
            {emoji}
          </Text>
        </Animated.View>
      ))}
    </View>
  );
}
