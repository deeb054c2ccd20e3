import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedTake } from '../uploads/take';
import { useRuntime } from './use-runtime';

/** This account's takes that are still on the phone, newest first. */
export function useQueuedTakes(): QueuedTake[] {
  return useStore(useRuntime().queuedTakes, ({ takes }) => takes);
}

export function useQueuedTake(id: string): QueuedTake | undefined {
  return useStore(
    useRuntime().queuedTakes,
    useShallow(({ takes }) => takes.find((take) => take.id === id)),
  );
}
