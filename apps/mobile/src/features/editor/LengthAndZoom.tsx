import { formatDuration, totalLength } from '@showfinch/contracts';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnnouncedText } from '../../components/AnnouncedText';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { cutsAnything, type EditState } from './edit-state';
import { lengthOf } from './ranges';
import type { TimelineView } from './use-view';
import { SHORTEST_VIEW_MS } from './viewport';

const ZOOM_STEP = 3;

interface LengthAndZoomProps {
  state: EditState;
  /** Left out while the timeline does not show. */
  view?: TimelineView;
}

export function LengthAndZoom({ state, view }: LengthAndZoomProps): ReactNode {
  const { t } = useTranslation();
  const keptMs = totalLength(state.segments);
  return (
    <View style={tw`min-h-11 flex-row items-center pl-4 pr-1.5`}>
      <View style={tw`flex-1`}>
        <AnnouncedText
          variant="row"
          color="white"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={tw`tabular-nums`}
        >
          {t('editor.length', { length: formatDuration(keptMs) })}
        </AnnouncedText>
        <Text variant="caption" color="stageText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {cutsAnything(state)
            ? t('editor.shorterBy', { length: formatDuration(state.durationMs - keptMs) })
            : t('editor.hint')}
        </Text>
      </View>
      {view && (
        <>
          <IconButton
            icon={ZoomOut}
            color="white"
            label={t('editor.zoomOut')}
            disabled={lengthOf(view) >= state.durationMs}
            onPress={() => view.zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            color="white"
            label={t('editor.zoomIn')}
            disabled={lengthOf(view) <= SHORTEST_VIEW_MS}
            onPress={() => view.zoom(ZOOM_STEP)}
          />
        </>
      )}
    </View>
  );
}
