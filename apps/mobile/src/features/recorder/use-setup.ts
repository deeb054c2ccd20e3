import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { diskSpaceOf, type DiskSpace } from '../../capture/limits';
import type { CaptureMode } from '../../capture/live-take';
import type { TakeOptions } from '../../capture/recorder';
import { useRuntime } from '../../hooks/use-runtime';
import type { CameraStatus, Facing, PermissionStates } from '../../ports/camera';

const DISK_CHECK_MS = 5000;
const MODE_KEY = 'preferences/recorderMode';

/** What the next take will be, and what stands in its way. */
export interface Setup extends TakeOptions {
  permissions: PermissionStates | null;
  cameraStatus: CameraStatus;
  diskSpace: DiskSpace;
  /** False where the microphone's switch is on the system's own sheet. */
  choosesMicrophone: boolean;
  canStart: boolean;
  setMode(mode: CaptureMode): void;
  setCameraStatus(status: CameraStatus): void;
  switchCamera(): void;
  toggleMicrophone(): void;
}

export function useSetup(liveMode: CaptureMode | undefined): Setup {
  const { ports } = useRuntime();
  const [chosenMode, setMode] = useRememberedMode();
  const [facing, setFacing] = useState<Facing>('front');
  const [wantsMicrophone, setWantsMicrophone] = useState(true);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('opening');
  const mode = liveMode ?? chosenMode;
  const permissions = usePermissions(mode);
  const diskSpace = useDiskSpace();

  // Screen mode asks for the microphone only at Start.
  const mayListen =
    mode === 'camera'
      ? permissions?.microphone === 'granted'
      : permissions?.microphone !== 'denied';
  const withMicrophone = wantsMicrophone && mayListen;
  const isCameraReady = permissions?.camera === 'granted' && cameraStatus === 'ready';

  return {
    mode,
    facing,
    withMicrophone,
    permissions,
    cameraStatus,
    diskSpace,
    choosesMicrophone: mode === 'camera' || ports.screenRecorder.choosesMicrophone,
    canStart: diskSpace !== 'full' && (mode === 'screen' || isCameraReady),
    setMode,
    setCameraStatus,
    switchCamera: () => setFacing(facing === 'front' ? 'back' : 'front'),
    toggleMicrophone() {
      setWantsMicrophone(!withMicrophone);
      if (!mayListen) void ports.permissions.request('microphone');
    },
  };
}

function useRememberedMode(): [CaptureMode, (mode: CaptureMode) => void] {
  const { storage } = useRuntime().ports;
  const [mode, setMode] = useState<CaptureMode>();
  useEffect(() => {
    void storage.getItem(MODE_KEY).then((saved) => {
      if (saved === 'camera') setMode((chosen) => chosen ?? saved);
    });
  }, [storage]);

  function choose(chosen: CaptureMode): void {
    setMode(chosen);
    void storage.setItem(MODE_KEY, chosen);
  }
  return [mode ?? 'screen', choose];
}

function usePermissions(mode: CaptureMode): PermissionStates | null {
  const { permissions } = useRuntime().ports;
  const [states, setStates] = useState<PermissionStates | null>(null);
  useEffect(() => permissions.watch(setStates), [permissions]);
  useEffect(() => {
    if (mode !== 'camera') return;
    void permissions.request('camera').then(() => permissions.request('microphone'));
  }, [mode, permissions]);
  return states;
}

function useDiskSpace(): DiskSpace {
  const { deviceInfo } = useRuntime().ports;
  const { data = 'enough' } = useQuery({
    queryKey: ['diskSpace'],
    queryFn: async () => diskSpaceOf(await deviceInfo.freeDiskBytes()),
    networkMode: 'always',
    refetchInterval: DISK_CHECK_MS,
  });
  return data;
}
