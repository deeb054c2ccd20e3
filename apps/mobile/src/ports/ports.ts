import type { BackgroundTransfer } from './background-transfer';
import type { Camera, Permissions } from './camera';
import type { Cast } from './cast';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceInfo } from './device-info';
import type { Files } from './files';
import type { Foreground } from './foreground';
import type { AppStorage, KeyValueStore } from './key-value-store';
import type { Links } from './links';
import type { LiveIndicator } from './live-indicator';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Pickers } from './pickers';
import type { PushGateway } from './push-gateway';
import type { ScreenAwake } from './screen-awake';
import type { ScreenRecorder } from './screen-recorder';
import type { ShareSheet } from './share-sheet';
import type { Video } from './video';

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
export interface Ports extends CorePorts {
  // Recording and importing
  camera: Camera;
  clock: Clock;
  files: Files;
  liveIndicator: LiveIndicator;
  permissions: Permissions;
  pickers: Pickers;
  screenAwake: ScreenAwake;
  screenRecorder: ScreenRecorder;
  backgroundTransfer: BackgroundTransfer;

  // Watching and passing on
  cast: Cast;
  shareSheet: ShareSheet;
  video: Video;

  // The inbox
  notifications: Notifications;
  push: PushGateway;
}
