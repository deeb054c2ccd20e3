import { useRuntime } from './use-runtime';

/** Shows one line for a few seconds, over any screen. */
export function useToast(): (text: string) => void {
  return useRuntime().toasts.getState().show;
}
