import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../ports/key-value-store';

// A service holds one item, so each key has its own.
export const keychain: KeyValueStore = {
  async getItem(service) {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('showfinch', value, {
      service,
      // Uploads go on while the phone is locked, and no backup carries a session to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
};
