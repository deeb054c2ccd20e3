import type { ReactNode } from 'react';

export function NameScreen(): ReactNode {
  return null;
}
