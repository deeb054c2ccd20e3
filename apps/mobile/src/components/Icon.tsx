import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName, type Tone } from '../theme/colors';
import { tw } from '../theme/tw';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'ink', filled }: IconProps): ReactNode {
  const fill = filled ? colors[color] : 'none';
  return (
    <Glyph size={size} color={colors[color]} fill={fill} strokeWidth={1.9} style={tw`shrink-0`} />
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'blue', size = 36 }: IconTileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.3) };
  return (
    <View aria-hidden style={[tw`items-center justify-center bg-${tone}Tint`, shape]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
