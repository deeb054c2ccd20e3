import type { LibraryContext, User } from '@showfinch/contracts';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { contextOf, type SessionState } from '../stores/session-store';
import { useRuntime } from './use-runtime';

export const UserContext = createContext<User | null>(null);

/** The signed-in user. Every screen but Sign-in has one. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in screen');
  return user;
}

export function useSession<Part>(select: (state: SessionState) => Part): Part {
  return useStore(useRuntime().session, useShallow(select));
}

export function useLibraryContext(): LibraryContext {
  return useSession(({ place }) => contextOf(place));
}
