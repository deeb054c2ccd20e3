import { useStore } from 'zustand';
import { formatAge } from '../i18n/format';
import { useRuntime } from './use-runtime';

/** How long ago a time was. It stays true on a screen that is left open. */
export function useAge(time: number): string {
  return useStore(useRuntime().time, ({ now }) => formatAge(time, now));
}
