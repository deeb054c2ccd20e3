import type { LibraryContext, User } from '@showfinch/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The current organization and space, which stay chosen while My Caps shows. */
export interface Place extends LibraryContext {
  showsMyCaps: boolean;
}

export interface SessionState {
  /** False until the keychain has been read. */
  isRestored: boolean;
  user: User | null;
  place: Place;
  setUser(user: User): void;
  setPlace(change: Partial<Place>): void;
  clear(): void;
}

export type SessionStore = StoreApi<SessionState>;

const FIRST_PLACE: Place = { orgId: null, spaceId: null, showsMyCaps: true };

export function createSessionStore(): SessionStore {
  return createStore<SessionState>((set) => ({
    isRestored: false,
    user: null,
    place: FIRST_PLACE,
    setUser: (user) => set({ user }),
    setPlace: (change) => set(({ place }) => ({ place: { ...place, ...change } })),
    clear: () => set({ user: null, place: FIRST_PLACE }),
  }));
}

/** What the Library shows, and where a new recording goes. */
export function contextOf({ orgId, spaceId, showsMyCaps }: Place): LibraryContext {
  return { orgId, spaceId: showsMyCaps ? null : spaceId };
}
