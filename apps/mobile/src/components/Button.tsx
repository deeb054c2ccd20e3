import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { tw } from '../theme/tw';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'blue', ink: 'white' },
  secondary: { ground: 'blueTint', ink: 'blue' },
  neutral: { ground: 'fill', ink: 'ink' },
  danger: { ground: 'red', ink: 'white' },
  plain: { ground: 'transparent', ink: 'blue' },
  stage: { ground: 'stageRaised', ink: 'white' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, look = 'primary', icon, busy = false, disabled = false, style } = props;
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        tw`min-h-13 flex-row items-center justify-center gap-2 rounded-control px-4 py-2`,
        tw`bg-${ground}`,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && <Icon icon={icon} color={ink} />}
      <Text variant="button" color={ink} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
