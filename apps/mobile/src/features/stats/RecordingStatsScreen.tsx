import type { ReactNode } from 'react';

export function RecordingStatsScreen(): ReactNode {
  return null;
}
