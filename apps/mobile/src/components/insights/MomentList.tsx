import { formatClock } from '@showfinch/contracts';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { tw } from '../../theme/tw';
import type { TextVariant } from '../../theme/typography';
import { Button } from '../Button';
import { useContentStyle } from '../Screen';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCurrentIndex, type Playhead } from './use-current-index';
import { useFollowedRow } from './use-followed-row';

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

/** Lines or chapters, with the one that is playing marked. Tapping one seeks to it. */
export function MomentList({ moments, variant, playhead, onSeek }: MomentListProps): ReactNode {
  const { t } = useTranslation();
  const current = useCurrentIndex(playhead, moments);
  const { first, listProps, resume, showFromStart } = useFollowedRow<Moment>(current);
  const seek = useCallback(
    (ms: number) => {
      resume();
      onSeek(ms);
    },
    [resume, onSeek],
  );

  return (
    <FlatList
      key={first}
      {...listProps}
      data={moments.slice(first)}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <MomentRow
          {...item}
          variant={variant}
          isCurrent={first + index === current}
          onSeek={seek}
        />
      )}
      ListHeaderComponent={
        first > 0 ? (
          <Button look="plain" label={t('insights.fromStart')} onPress={showFromStart} />
        ) : null
      }
      contentContainerStyle={useContentStyle()}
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
