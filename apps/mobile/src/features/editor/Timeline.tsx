import { formatClock } from '@showfinch/contracts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/use-runtime';
import { getFilmstrip } from '../../services/edits-service';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import type { Editing } from './editing';
import { Frames, STRIP_HEIGHT } from './Frames';
import { Pieces } from './Pieces';
import { lengthOf } from './ranges';
import { GUTTER, TrimHandles } from './TrimHandles';
import type { TimelineView } from './use-view';
import { shows, ticksOf, timeAt, xOf, type Viewport } from './viewport';

/** The ruler moves the playhead. On the strip, a tap selects, a drag scrolls and a pinch zooms. */
export function Timeline({ editing, shown }: { editing: Editing; shown: TimelineView }): ReactNode {
  const { version, playback, state, dispatch } = editing;
  const { backend } = useRuntime();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const view = { ...shown, width: width - 2 * GUTTER };
  // Without its pictures the timeline still works, so a failure here needs no message.
  const { data: filmstrip, isPending } = useQuery({
    queryKey: ['filmstrip', version],
    queryFn: () => getFilmstrip(backend, version),
    staleTime: Infinity,
  });

  function scrubTo({ x }: { x: number }): void {
    playback.pause();
    playback.seek(timeAt(view, x));
  }

  const isZoomed = lengthOf(view) < state.durationMs;
  const onRuler = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrubTo).onUpdate(scrubTo);
  const onStrip = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => shown.zoom(scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange((move) => (isZoomed ? shown.scroll(-move.changeX / view.width) : scrubTo(move))),
    Gesture.Tap()
      .withTestId('select')
      .runOnJS(true)
      .maxDistance(10)
      .onStart((tap) => {
        scrubTo(tap);
        dispatch({ type: 'select', atMs: timeAt(view, tap.x) });
      }),
  );

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={{ marginHorizontal: GUTTER }}>
        <GestureDetector gesture={onRuler}>
          <View aria-hidden style={tw`h-11 overflow-hidden`}>
            {ticksOf(view).map((ms) => (
              <View
                key={ms}
                style={[
                  tw`absolute bottom-2 w-14 border-l border-stageLine pl-1`,
                  { left: xOf(view, ms) },
                ]}
              >
                <Text variant="small" color="stageText" allowFontScaling={false}>
                  {formatClock(ms)}
                </Text>
              </View>
            ))}
          </View>
        </GestureDetector>
        <GestureDetector gesture={onStrip}>
          <View style={[tw`overflow-hidden bg-stageLine`, { height: STRIP_HEIGHT }]}>
            {filmstrip && (
              <Frames filmstrip={filmstrip} view={view} durationMs={state.durationMs} />
            )}
            {isPending && <Spinner color="stageText" style={tw`flex-1`} />}
            <Pieces editing={editing} view={view} />
          </View>
        </GestureDetector>
      </View>
      <TrimHandles editing={editing} view={view} />
      <Playhead playback={playback} view={view} />
    </View>
  );
}

function Playhead({ playback, view }: { playback: Playback; view: Viewport }): ReactNode {
  const positionMs = useStore(playback, (state) => state.positionMs);
  if (!shows(view, positionMs)) return null;
  return (
    <View
      style={[
        tw`absolute -bottom-1 top-1 -ml-1.75 items-center`,
        { left: GUTTER + xOf(view, positionMs), pointerEvents: 'none' },
      ]}
    >
      <View style={tw`size-3.5 rounded-full bg-white`} />
      <View style={tw`w-0.5 flex-1 rounded-b-full bg-white`} />
    </View>
  );
}
