import type { Camera } from '../ports/camera';
import type { Clock } from '../ports/clock';
import type { DeviceInfo } from '../ports/device-info';
import type { Files } from '../ports/files';
import type { NativePorts } from '../ports/native-ports';

export interface RecorderPorts extends Omit<NativePorts, 'backgroundTransfer'> {
  camera: Pick<Camera, 'record'>;
  clock: Clock;
  deviceInfo: DeviceInfo;
  files: Files;
}
