import { formatClock, type OpenedRecording } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tw } from '../../theme/tw';
import type { Editing } from './editing';
import { lineRange } from './line-range';
import { overlaps } from './ranges';

/** What was said. A tap strikes a line out of the video, and another puts it back. */
export function TranscriptCuts({
  editing,
  opened,
}: {
  editing: Editing;
  opened: OpenedRecording;
}): ReactNode {
  const { playback, state, dispatch } = editing;
  const { t } = useTranslation();
  const lines = opened.insights?.transcript ?? [];

  return (
    <FlatList
      data={lines}
      style={tw`mx-3 flex-1 rounded-card bg-stageRaised`}
      contentContainerStyle={tw`px-4 py-3`}
      ListHeaderComponent={
        <Text variant="caption" color="stageText">
          {t(
            lines.length > 0
              ? 'editor.transcriptHint'
              : `editor.noTranscript.${opened.insightsState}`,
          )}
        </Text>
      }
      renderItem={({ item: line, index }) => {
        const isCut = !state.segments.some((segment) => overlaps(segment, line));
        const range = lineRange(line, lines[index + 1], state.durationMs);
        return (
          <Touchable
            role="checkbox"
            aria-checked={!isCut}
            onPress={() => {
              dispatch(isCut ? { type: 'keep', range } : { type: 'cut', ranges: [range] });
              playback.seek(line.startMs);
            }}
            style={tw`flex-row items-baseline gap-3 py-2.5`}
          >
            <Text variant="small" color="stageText" style={tw`min-w-9 tabular-nums`}>
              {formatClock(line.startMs)}
            </Text>
            <Text
              color={isCut ? 'stageRed' : 'white'}
              style={[tw`flex-1`, isCut && tw`line-through`]}
            >
              {line.text}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}
