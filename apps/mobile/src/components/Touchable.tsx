import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../theme/tw';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a thumb's size, a role, and a look when pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        tw`min-h-11 min-w-11`,
        style,
        pressed && tw`opacity-60`,
        disabled && tw`opacity-45`,
      ]}
      {...rest}
    />
  );
}
