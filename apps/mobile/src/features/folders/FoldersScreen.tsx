import type { ReactNode } from 'react';

export function FoldersScreen(): ReactNode {
  return null;
}
