import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Ports } from '../ports/ports';
import type { Backend } from '../services/backend';
import { createBackgroundTransfer } from './background-transfer';
import { createCamera } from './camera';
import { cast } from './cast';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { deviceInfo } from './device-info';
import { createFiles } from './files';
import { foreground } from './foreground';
import { keychain } from './keychain';
import { links } from './links';
import { liveIndicator } from './live-indicator';
import { network } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPickers } from './pickers';
import { createPushGateway } from './push-gateway';
import { screenAwake } from './screen-awake';
import { createScreenRecorder } from './screen-recorder';
import { shareSheet } from './share-sheet';
import { video } from './video';

/** Every port on its real library. Native code calls the functions itself, at `functionsUrl`. */
export function createAdapters(backend: Backend, functionsUrl: string): Ports {
  const files = createFiles();
  return {
    clipboard,
    deviceInfo,
    foreground,
    keychain,
    links,
    network,
    storage: createAsyncStorage('showfinch'),
    camera: createCamera(),
    clock,
    files,
    liveIndicator,
    permissions: createPermissions(),
    pickers: createPickers(files),
    screenAwake,
    screenRecorder: createScreenRecorder(functionsUrl),
    backgroundTransfer: createBackgroundTransfer(functionsUrl),
    cast,
    shareSheet,
    video,
    notifications: createNotifications(),
    push: createPushGateway(backend),
  };
}
