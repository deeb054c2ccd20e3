import { formatClock, formatDuration } from '@showfinch/contracts';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { clamp } from '../../utils/clamp';
import { Text } from '../Text';
import { adjustable } from './adjustable';

const STEP_MS = 5000;

interface ScrubberProps {
  playback: Playback;
  /** Drawn along the track. */
  children?: ReactNode;
}

export function Scrubber({ playback, children }: ScrubberProps): ReactNode {
  const { t } = useTranslation();
  const { positionMs, durationMs } = useStore(playback);
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  // It seeks when the finger lifts, since each seek is a new request to the store.
  const drag = useMemo(() => {
    const timeAt = (x: number): number => clamp(x / width, 0, 1) * durationMs;
    return Gesture.Pan()
      .withTestId('scrub')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x }) => setDraggedMs(timeAt(x)))
      .onUpdate(({ x }) => setDraggedMs(timeAt(x)))
      .onFinalize(({ x, state }) => {
        if (state !== State.CANCELLED) playback.seek(timeAt(x));
        setDraggedMs(null);
      });
  }, [playback, width, durationMs]);

  const shownMs = draggedMs ?? positionMs;
  const length = formatDuration(durationMs);
  const clock = shownMs > 0 && shownMs >= durationMs ? length : formatClock(shownMs);
  const percent = `${clamp(shownMs / Math.max(durationMs, 1), 0, 1) * 100}%` as const;

  return (
    <View style={tw`flex-row items-center gap-3.5 px-4`}>
      <Time color="white" text={clock} />
      <GestureDetector gesture={drag}>
        <View
          {...adjustable(
            t('player.position'),
            t('player.positionOf', { clock, length }),
            (direction) => playback.seek(positionMs + direction * STEP_MS),
          )}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={tw`h-11 flex-1 justify-center`}
        >
          <View style={tw`h-1 overflow-hidden rounded-full bg-stageTrack`}>
            <View style={[tw`h-full bg-stageBlue`, { width: percent }]} />
          </View>
          {children}
          <View
            style={[
              tw`absolute -ml-1.75 size-3.5 rounded-full bg-white`,
              { left: percent, transform: [{ scale: draggedMs === null ? 1 : 1.5 }] },
            ]}
          />
        </View>
      </GestureDetector>
      <Time color="stageText" text={length} />
    </View>
  );
}

function Time({ text, color }: { text: string; color: 'white' | 'stageText' }): ReactNode {
  return (
    <Text
      variant="small"
      color={color}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={tw`tabular-nums`}
    >
      {text}
    </Text>
  );
}
