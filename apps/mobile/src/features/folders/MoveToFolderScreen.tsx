import type { ReactNode } from 'react';

export function MoveToFolderScreen(): ReactNode {
  return null;
}
