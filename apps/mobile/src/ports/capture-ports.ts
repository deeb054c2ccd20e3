import type { Camera, Permissions } from './camera';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Pickers } from './pickers';

/** The ports that recording, importing and uploading stand on. */
export interface CapturePorts {
  camera: Camera;
  permissions: Permissions;
  pickers: Pickers;
  files: Files;
  clock: Clock;
}
