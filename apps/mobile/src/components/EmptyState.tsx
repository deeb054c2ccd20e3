import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowShape } from '../hooks/use-window-shape';
import type { Tone } from '../theme/colors';
import { tw } from '../theme/tw';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactNode {
  const { isShort, isNarrow } = useWindowShape();
  const isCompact = isShort || isNarrow;
  return (
    <Card
      style={[
        tw`w-full max-w-page items-center self-center px-5`,
        isCompact ? tw`gap-1.5 py-3` : tw`py-7`,
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isCompact ? 44 : 72} />
      <Text role="heading" variant="header" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="secondary" style={[tw`text-center`, !isShort && tw`max-w-80`]}>
        {text}
      </Text>
      {children && <View style={tw`mt-1 w-full max-w-72 gap-2`}>{children}</View>}
    </Card>
  );
}
