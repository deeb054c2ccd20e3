import type { Camera } from '@showfinch/mobile/src/ports/camera';
import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { CoreStandIns } from '../core';
import type { FakeCamera } from './camera';
import { cameraPreviewOf } from './CameraPreview';
import { createCaptureDevices, type CaptureDevices, type CaptureSetting } from './devices';

export interface CaptureStandIns<Time extends Clock = Clock> extends CaptureDevices<Time> {
  camera: FakeCamera & Camera;
}

/** The ports that record, and a `deviceInfo` that reports this disk's free space. */
export function createCaptureStandIns<Time extends Clock>(
  core: CoreStandIns,
  setting: CaptureSetting<Time>,
): CaptureStandIns<Time> {
  const devices = createCaptureDevices(core, setting);
  const camera = Object.assign(devices.camera, { Preview: cameraPreviewOf(devices.camera) });
  return { ...devices, camera };
}
