import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../theme/tw';
import { Text } from './Text';

const TONES = ['blue', 'purple', 'green', 'amber'] as const;

/** A person's initial, on a tint that their name picks. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const letters = [...name];
  const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = TONES[sum % TONES.length] ?? 'blue';
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-${tone}Tint`,
        { width: size, height: size },
      ]}
    >
      <Text variant={size > 40 ? 'header' : 'row'} color={tone} allowFontScaling={false}>
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
