import { getFreeDiskStorage, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../ports/device-info';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  // On iOS this counts the caches that the system would clear to make room.
  freeDiskBytes: () => getFreeDiskStorage('important'),
};
