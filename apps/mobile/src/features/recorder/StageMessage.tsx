import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { tw } from '../../theme/tw';

interface StageMessageProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Stands where the camera's picture would. */
export function StageMessage({ icon, color, title, text, children }: StageMessageProps): ReactNode {
  return (
    <ScrollView
      style={tw`bg-stageRaised`}
      contentContainerStyle={tw`grow items-center justify-center gap-3 p-5`}
    >
      <View style={tw`h-16 w-16 items-center justify-center rounded-bar bg-stage`}>
        <Icon icon={icon} color={color} size={32} />
      </View>
      <Text role="heading" variant="header" color="white" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="stageText" style={tw`max-w-80 text-center`}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}
