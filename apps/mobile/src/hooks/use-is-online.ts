import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().network, ({ isOnline }) => isOnline);
}
