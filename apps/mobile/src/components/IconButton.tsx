import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/colors';
import { tw } from '../theme/tw';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: ColorName;
  ground?: ColorName;
  size?: number;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon,
    label,
    onPress,
    color,
    ground = 'transparent',
    size = 44,
    filled,
    disabled,
  } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        tw`items-center justify-center rounded-full bg-${ground}`,
        { width: size, height: size },
      ]}
    >
      <Icon icon={icon} color={color} size={size / 2} filled={filled} />
    </Touchable>
  );
}
