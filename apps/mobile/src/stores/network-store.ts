import { createStore, type StoreApi } from 'zustand/vanilla';

export type NetworkStore = StoreApi<{ isOnline: boolean }>;

export function createNetworkStore(): NetworkStore {
  return createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
}
