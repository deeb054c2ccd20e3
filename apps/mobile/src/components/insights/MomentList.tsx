import { formatClock } from '@showfinch/contracts';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { tw } from '../../theme/tw';
import type { TextVariant } from '../../theme/typography';
import { useContentStyle } from '../Screen';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCurrentIndex, type Playhead } from './use-current-index';

interface Moment {
  startMs: number;
  text: string;
}

interface MomentListProps {
  moments: readonly Moment[];
  variant: TextVariant;
  playhead: Playhead;
  onSeek(ms: number): void;
}

/** Lines or chapters. It keeps the current one in view until the reader scrolls for themselves. */
export function MomentList({ moments, variant, playhead, onSeek }: MomentListProps): ReactNode {
  const list = useRef<FlatList<Moment>>(null);
  const isFollowing = useRef(true);
  const current = useCurrentIndex(playhead, moments);

  const follow = useCallback(() => {
    if (isFollowing.current && current >= 0) {
      list.current?.scrollToIndex({ index: current, viewPosition: 0.3 });
    }
  }, [current]);
  useEffect(follow, [follow]);

  const seek = useCallback(
    (ms: number) => {
      isFollowing.current = true;
      onSeek(ms);
    },
    [onSeek],
  );

  return (
    <FlatList
      ref={list}
      data={moments}
      extraData={current}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <MomentRow {...item} variant={variant} isCurrent={index === current} onSeek={seek} />
      )}
      contentContainerStyle={useContentStyle()}
      onScrollBeginDrag={() => (isFollowing.current = false)}
      // A far row has no known place yet. Heading for it lays out more rows, and we try again.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      onContentSizeChange={follow}
    />
  );
}

interface MomentRowProps extends Moment {
  variant: TextVariant;
  isCurrent: boolean;
  onSeek(ms: number): void;
}

const MomentRow = memo(function MomentRow(props: MomentRowProps): ReactNode {
  const { startMs, text, variant, isCurrent, onSeek } = props;
  return (
    <Touchable
      aria-selected={isCurrent}
      onPress={() => onSeek(startMs)}
      style={[tw`flex-row items-baseline gap-2 rounded-chip p-3`, isCurrent && tw`bg-blueTint`]}
    >
      <Text
        variant="label"
        color={isCurrent ? 'blue' : 'secondary'}
        style={tw`min-w-10 tabular-nums`}
      >
        {formatClock(startMs)}
      </Text>
      <Text variant={variant} color={isCurrent ? 'blue' : 'ink'} style={tw`flex-1`}>
        {text}
      </Text>
    </Touchable>
  );
});
