import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Ports } from '../ports/ports';
import type { Backend } from '../services/backend';
import { createActivityAdapters } from './activity-adapters';
import { createCaptureAdapters } from './capture-adapters';
import { clipboard } from './clipboard';
import { deviceInfo } from './device-info';
import { foreground } from './foreground';
import { keychain } from './keychain';
import { links } from './links';
import { createNativeAdapters } from './native-adapters';
import { network } from './network';
import { createPlaybackAdapters } from './playback-adapters';

/** Every port on its real library. Native code calls the functions itself, at `functionsUrl`. */
export function createAdapters(backend: Backend, functionsUrl: string): Ports {
  return {
    clipboard,
    deviceInfo,
    foreground,
    keychain,
    links,
    network,
    storage: createAsyncStorage('showfinch'),
    ...createCaptureAdapters(),
    ...createNativeAdapters({ functionsUrl }),
    ...createPlaybackAdapters(),
    ...createActivityAdapters(backend),
  };
}
