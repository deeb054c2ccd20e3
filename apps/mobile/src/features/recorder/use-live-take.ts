import { useStore } from 'zustand';
import type { LiveState } from '../../capture/live-take';
import { useRuntime } from '../../hooks/use-runtime';

export function useLiveTake(): LiveState | null {
  return useStore(useRuntime().recorder.store, (state) => state.live);
}
