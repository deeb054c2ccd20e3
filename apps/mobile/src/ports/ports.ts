import type { ActivityPorts } from './activity-ports';
import type { CapturePorts } from './capture-ports';
import type { Clipboard } from './clipboard';
import type { DeviceInfo } from './device-info';
import type { Foreground } from './foreground';
import type { AppStorage, KeyValueStore } from './key-value-store';
import type { Links } from './links';
import type { NativePorts } from './native-ports';
import type { Network } from './network';
import type { PlaybackPorts } from './playback-ports';

export interface CorePorts {
  clipboard: Clipboard;
  deviceInfo: DeviceInfo;
  foreground: Foreground;
  keychain: KeyValueStore;
  links: Links;
  network: Network;
  storage: AppStorage;
}

/** All that the app asks of the phone. An entry point hands these in. */
export type Ports = CorePorts & CapturePorts & NativePorts & PlaybackPorts & ActivityPorts;
