import { formatClock } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiveState } from '../../capture/live-take';
import { Text } from '../../components/Text';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE, type TextVariant } from '../../theme/typography';

export function TakeTimer({ live, size }: { live: LiveState; size: TextVariant }): ReactNode {
  const { t } = useTranslation();
  const light = live.phase === 'recording' ? 'stageRed' : 'stageAmber';
  return (
    <View accessible role="timer" style={tw`flex-row items-center justify-center gap-2`}>
      <View style={tw`h-2.5 w-2.5 rounded-full bg-${light}`} />
      <Text
        variant={size}
        color="white"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={tw`tabular-nums`}
      >
        {formatClock(live.elapsedMs)}
      </Text>
      <Text variant="label" color="stageText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`recorder.phases.${live.phase}`)}
      </Text>
    </View>
  );
}
