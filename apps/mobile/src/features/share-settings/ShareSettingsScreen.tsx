import type { ReactNode } from 'react';

export function ShareSettingsScreen(): ReactNode {
  return null;
}
