import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { tw } from '../theme/tw';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a thumb's size, a role, and a look when pressed or disabled. */
export function Touchable(props: TouchableProps): ReactNode {
  const { role = 'button', style, disabled, ...rest } = props;
  return (
    <Pressable
      // iOS has no such role, and VoiceOver would read a tab as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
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
