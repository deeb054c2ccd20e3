import type { Camera } from '../ports/camera';
import type { Ports } from '../ports/ports';

export type RecorderPorts = { camera: Pick<Camera, 'record'> } & Pick<
  Ports,
  'clock' | 'deviceInfo' | 'files' | 'liveIndicator' | 'screenAwake' | 'screenRecorder'
>;
