import { createStore, type StoreApi } from 'zustand/vanilla';

/** A link that was opened, held until a signed-in screen can show it. */
export type LinkStore = StoreApi<{ url: string | null }>;

export function createLinkStore(): LinkStore {
  return createStore<{ url: string | null }>(() => ({ url: null }));
}
