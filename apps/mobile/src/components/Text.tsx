import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...rest }: TextProps): ReactNode {
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...rest} />;
}
