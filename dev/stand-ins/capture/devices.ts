import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { DeviceInfo } from '@showfinch/mobile/src/ports/device-info';
import type { CoreStandIns } from '../core';
import { FakeBackgroundTransfer } from './background-transfer';
import { FakeCamera, FakePermissions } from './camera';
import type { Studio } from './file-writer';
import { FakeFiles, type Sha256 } from './files';
import { FakeLiveIndicator, FakeScreenAwake } from './live-indicator';
import { FakePickers } from './pickers';
import { FakeScreenRecorder } from './screen-recorder';

/** What differs between Jest and the browser. */
export interface CaptureSetting<Time extends Clock> extends Pick<Studio, 'footageOf'> {
  clock: Time;
  sha256?: Sha256;
}

export interface CaptureDevices<Time extends Clock> {
  clock: Time;
  /** Replace its `footageOf` to choose what the recorders film. */
  studio: Studio;
  files: FakeFiles;
  deviceInfo: DeviceInfo;
  camera: FakeCamera;
  permissions: FakePermissions;
  pickers: FakePickers;
  screenRecorder: FakeScreenRecorder;
  liveIndicator: FakeLiveIndicator;
  backgroundTransfer: FakeBackgroundTransfer;
  screenAwake: FakeScreenAwake;
}

/** The stand-ins of capture, apart from the one that draws: these run without React Native. */
export function createCaptureDevices<Time extends Clock>(
  core: Pick<CoreStandIns, 'deviceInfo' | 'links'>,
  { clock, footageOf, sha256 }: CaptureSetting<Time>,
): CaptureDevices<Time> {
  const files = new FakeFiles(sha256);
  const studio = { files, clock, footageOf };
  const screenRecorder = new FakeScreenRecorder(studio);
  return {
    clock,
    studio,
    files,
    deviceInfo: { ...core.deviceInfo, freeDiskBytes: async () => files.freeBytes },
    camera: new FakeCamera(studio),
    permissions: new FakePermissions(),
    pickers: new FakePickers(files),
    screenRecorder,
    liveIndicator: new FakeLiveIndicator(screenRecorder, core.links),
    backgroundTransfer: new FakeBackgroundTransfer(),
    screenAwake: new FakeScreenAwake(),
  };
}
