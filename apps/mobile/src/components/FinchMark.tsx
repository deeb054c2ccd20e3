import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { FINCH_OUTLINE } from './finch-outline';

interface FinchMarkProps {
  size: number;
  color: string;
}

export function FinchMark({ size, color }: FinchMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={FINCH_OUTLINE} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
