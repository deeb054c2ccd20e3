import type { ReactNode } from 'react';

export function PlayerScreen(): ReactNode {
  return null;
}
