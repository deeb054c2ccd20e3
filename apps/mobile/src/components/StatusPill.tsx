import type { RecordingStatus } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { tw } from '../theme/tw';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={tw`min-h-6 flex-row items-center gap-1.5 rounded-full bg-${tone}Tint px-2.5`}>
      <View style={tw`size-1.5 rounded-full bg-${tone}`} />
      <Text variant="small" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_TONES: Record<RecordingStatus, Tone> = {
  recording: 'red',
  uploading: 'blue',
  processing: 'amber',
  ready: 'green',
  failed: 'red',
};

export function StatusPill({ status }: { status: RecordingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
