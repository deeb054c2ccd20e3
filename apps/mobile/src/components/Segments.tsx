import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { shadows } from '../theme/shadows';
import { tw } from '../theme/tw';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ON_PAGE = { track: 'track', raised: 'white', ink: 'ink', restingInk: 'secondary' } as const;
const ON_STAGE = {
  track: 'stageRaised',
  raised: 'stageLine',
  ink: 'white',
  restingInk: 'stageText',
} as const;

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  onStage?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactNode {
  const { options, value, onChange, onStage = false, style } = props;
  const look = onStage ? ON_STAGE : ON_PAGE;
  return (
    <View role="tablist" style={[tw`flex-row rounded-track bg-${look.track} p-1`, style]}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[
              tw`flex-auto items-center justify-center rounded-chip px-2`,
              isActive && tw`bg-${look.raised}`,
              isActive && !onStage && shadows.raised,
            ]}
          >
            <Text
              variant={options.length > 2 ? 'label' : 'row'}
              color={isActive ? look.ink : look.restingInk}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
