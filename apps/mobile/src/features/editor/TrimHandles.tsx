import { formatClock } from '@showfinch/contracts';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from '../../components/player/adjustable';
import { tw } from '../../theme/tw';
import { selectedPiece, trimmedRange, type Edge } from './edit-state';
import type { Editing } from './editing';
import { STRIP_HEIGHT } from './Frames';
import { lengthOf } from './ranges';
import { boxOf, shows, timeAt, xOf, type Viewport } from './viewport';

/** The room beside the timeline. It keeps the handles clear of Android's swipe from the edge. */
export const GUTTER = 40;

const HANDLE_WIDTH = 44;
const STEPS_PER_VIEW = 60;

interface TrimProps {
  editing: Editing;
  view: Viewport;
}

/** A frame with a handle at each end. It is blue around a selected segment. */
export function TrimHandles({ editing, view }: TrimProps): ReactNode {
  const range = trimmedRange(editing.state);
  const color = selectedPiece(editing.state)?.isKept ? 'stageBlue' : 'stageAmber';
  const edges = (['startMs', 'endMs'] as const).filter((edge) => shows(view, range[edge]));
  return (
    <>
      <View
        style={[
          tw`absolute bottom-0 border-b-[3px] border-t-[3px] border-${color}`,
          {
            ...boxOf(view, range),
            marginLeft: GUTTER,
            height: STRIP_HEIGHT,
            pointerEvents: 'none',
          },
        ]}
      />
      {edges.map((edge) => (
        <Handle key={edge} editing={editing} view={view} edge={edge} atMs={range[edge]}>
          <View
            style={tw`h-full w-4 items-center justify-center bg-${color} rounded-${edge === 'startMs' ? 'l' : 'r'}-lg`}
          >
            <View style={tw`h-5 w-0.75 rounded-full bg-stage`} />
          </View>
        </Handle>
      ))}
    </>
  );
}

function Handle(props: TrimProps & { edge: Edge; atMs: number; children: ReactNode }): ReactNode {
  const { editing, view, edge, atMs, children } = props;
  const { dispatch, playback } = editing;
  const { t } = useTranslation();
  const x = xOf(view, atMs);
  const grabbedX = useRef(x);

  function trimTo(toMs: number): void {
    dispatch({ type: 'trim', edge, toMs });
    playback.pause();
    playback.seek(toMs);
  }

  function step(direction: number): void {
    const seconds = Math.max(1, Math.round(lengthOf(view) / STEPS_PER_VIEW / 1000));
    trimTo(atMs + direction * seconds * 1000);
    dispatch({ type: 'endTrim' });
  }

  const drag = Gesture.Pan()
    .withTestId(`trim-${edge}`)
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      grabbedX.current = x;
    })
    .onUpdate(({ translationX }) => trimTo(timeAt(view, grabbedX.current + translationX)))
    .onFinalize(() => dispatch({ type: 'endTrim' }));

  // Most of the target lies outside the frame, so that both handles of a short one can be held.
  const inside = HANDLE_WIDTH - GUTTER;
  const place =
    edge === 'startMs'
      ? { left: x, paddingRight: inside, ...tw`items-end` }
      : { left: x + GUTTER - inside, paddingLeft: inside };

  return (
    <GestureDetector gesture={drag}>
      <View
        {...adjustable(t(`editor.handle.${edge}`), formatClock(atMs), step)}
        style={[tw`absolute bottom-0`, { width: HANDLE_WIDTH, height: STRIP_HEIGHT }, place]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
