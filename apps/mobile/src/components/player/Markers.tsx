import { formatClock } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { tw } from '../../theme/tw';
import type { Discussion } from '../comments/use-discussion';
import { Text } from '../Text';

const COMMENT_SLOTS = 30;
const REACTION_SLOTS = 14;

interface MarkersProps {
  discussion: Discussion;
  durationMs: number;
}

/** Along the scrubber: a dot where there is a comment, and reactions above. */
export function Markers({ discussion, durationMs }: MarkersProps): ReactNode {
  const { t } = useTranslation();

  /** One for each stretch of the track, so that hundreds neither hide it nor slow it. */
  function thinned<Item extends { atMs: number }>(items: Item[], slots: number): Item[] {
    return [
      ...new Map(
        items.map((item) => [Math.floor((item.atMs / durationMs) * slots), item]),
      ).values(),
    ];
  }

  function at(atMs: number): Pick<ViewStyle, 'left'> {
    return { left: `${Math.min((100 * atMs) / durationMs, 100)}%` };
  }

  return (
    <>
      {thinned(discussion.reactions, REACTION_SLOTS).map(({ id, emoji, atMs }) => (
        <Text
          key={id}
          variant="small"
          allowFontScaling={false}
          style={[tw`absolute top-0 -ml-2.5 w-5 text-center`, at(atMs)]}
        >
          {emoji}
        </Text>
      ))}
      {thinned(discussion.comments, COMMENT_SLOTS).map(({ id, atMs }) => (
        <View
          key={id}
          aria-label={t('comments.marker', { time: formatClock(atMs) })}
          style={[
            tw`absolute -ml-1.5 size-3 rounded-full border-2 border-stage bg-stageAmber`,
            at(atMs),
          ]}
        />
      ))}
    </>
  );
}
