import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { tw } from '../theme/tw';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  active?: boolean;
}

export function Chip({ label, onPress, icon, active = false }: ChipProps): ReactNode {
  const color = active ? 'blue' : 'secondary';
  return (
    <Touchable
      aria-selected={active}
      onPress={() => onPress()}
      style={[
        tw`max-w-56 flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5`,
        active ? tw`border-blue bg-blueTint` : tw`border-line bg-card`,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
