import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

type SideButton = ComponentProps<typeof IconButton> | false;

interface ShutterRowProps {
  action: 'start' | 'stop';
  disabled: boolean;
  onPress(): void;
  before: SideButton;
  after: SideButton;
}

/** Start or Stop, which stay in one place under the thumb, with a button to either side. */
export function ShutterRow({
  action,
  disabled,
  onPress,
  before,
  after,
}: ShutterRowProps): ReactNode {
  const { t } = useTranslation();
  const shape = action === 'start' ? tw`h-14 w-14 rounded-full` : tw`h-8 w-8 rounded-lg`;
  return (
    <View style={tw`flex-row justify-between px-3`}>
      <Side button={before} />
      <Touchable disabled={disabled} onPress={() => onPress()} style={tw`items-center gap-1`}>
        <View style={tw`h-18 w-18 items-center justify-center rounded-full border-4 border-white`}>
          <View style={[tw`bg-stageRed`, shape]} />
        </View>
        <Text variant="label" color="white" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`recorder.${action}`)}
        </Text>
      </Touchable>
      <Side button={after} />
    </View>
  );
}

function Side({ button }: { button: SideButton }): ReactNode {
  return (
    <View style={tw`h-18 w-13 justify-center`}>
      {button && <IconButton size={52} color="white" ground="stageRaised" {...button} />}
    </View>
  );
}
