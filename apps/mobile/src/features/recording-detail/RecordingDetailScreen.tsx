import type { ReactNode } from 'react';

export function RecordingDetailScreen(): ReactNode {
  return null;
}
