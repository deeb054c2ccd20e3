import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../theme/tw';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-2 overflow-hidden rounded-full bg-track`}
    >
      <View style={[tw`h-full rounded-full bg-blue`, { width: `${percent}%` }]} />
    </View>
  );
}
