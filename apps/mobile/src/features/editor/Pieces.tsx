import { formatClock } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme/tw';
import { selectedPiece } from './edit-state';
import type { Editing } from './editing';
import { overlaps, piecesOf } from './ranges';
import { boxOf, type Viewport } from './viewport';

/** Over the frames: cuts are dimmed and underlined, and a line parts two segments. */
export function Pieces({
  editing: { state, dispatch },
  view,
}: {
  editing: Editing;
  view: Viewport;
}): ReactNode {
  const { t } = useTranslation();
  const selected = selectedPiece(state);
  const inView = piecesOf(state.segments, state.durationMs).filter((piece) =>
    overlaps(piece, view),
  );

  return inView.map((piece, index) => {
    const { startMs, endMs, isKept } = piece;
    const isSelected = startMs === selected?.startMs;
    return (
      <View
        key={index}
        accessible
        role="button"
        aria-label={t(isKept ? 'editor.kept' : 'editor.cut', {
          from: formatClock(startMs),
          to: formatClock(endMs),
        })}
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => dispatch({ type: 'select', atMs: startMs })}
        style={[
          tw`absolute h-full`,
          boxOf(view, piece),
          isKept && inView[index - 1]?.isKept && tw`border-l-2 border-stage`,
          !isKept && tw`border-b-8 border-stageRed bg-stageScrim`,
          !isKept && isSelected && tw`border-2`,
        ]}
      />
    );
  });
}
