import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastState {
  toast: { text: string } | null;
  show(text: string): void;
  hide(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    show: (text) => set({ toast: { text } }),
    hide: () => set({ toast: null }),
  }));
}
