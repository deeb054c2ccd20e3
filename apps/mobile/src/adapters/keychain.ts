import { AppState } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../ports/key-value-store';
import { foreground } from './foreground';

// Uploads go on while the phone is locked, and no backup carries a session to another phone.
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// A service holds one item, so each key has its own.
export const keychain: KeyValueStore = {
  async getItem(service) {
    const item = await onceUnlocked(() => getGenericPassword({ service }));
    return item ? item.password : null;
  },
  async setItem(service, value) {
    await onceUnlocked(() => setGenericPassword('showfinch', value, { service, ...PROTECTION }));
  },
  async removeItem(service) {
    await onceUnlocked(() => resetGenericPassword({ service }));
  },
};

/**
 * iOS may launch the app unseen before the phone's first unlock, when the keychain refuses. Firebase
 * Auth would take that for a sign-out. An app in front is on a phone that has been unlocked.
 */
async function onceUnlocked<Result>(ask: () => Promise<Result>): Promise<Result> {
  try {
    return await ask();
  } catch (error) {
    if (AppState.currentState === 'active') throw error;
    await new Promise<void>((resolve) => {
      const stopWaiting = foreground.onEnter(() => {
        stopWaiting();
        resolve();
      });
    });
    return ask();
  }
}
