import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CorePorts } from '../ports/ports';
import { clipboard } from './clipboard';
import { deviceInfo } from './device-info';
import { keychain } from './keychain';
import { links } from './links';
import { network } from './network';

export function createCoreAdapters(): CorePorts {
  const storage = createAsyncStorage('showfinch');
  return { clipboard, deviceInfo, keychain, links, network, storage };
}
