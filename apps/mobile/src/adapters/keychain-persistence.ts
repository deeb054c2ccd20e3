import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStore } from '../ports/key-value-store';

// The React Native build of Auth has this function, but the package's types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStore): Persistence;
}

/** Has Firebase Auth keep its tokens in the keychain. */
export function keychainPersistence(keychain: KeyValueStore): Persistence {
  return getReactNativePersistence(keychain);
}
