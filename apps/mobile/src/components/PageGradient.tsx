import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { pageGradient } from '../theme/colors';
import { tw } from '../theme/tw';

export function PageGradient(): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={tw`absolute inset-0 bg-page`}>
      {/* On Android, a shape sized in percent keeps its first size when the phone turns. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            {pageGradient.map(({ offset, color, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
