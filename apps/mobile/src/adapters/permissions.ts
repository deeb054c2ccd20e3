import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permissions } from '../ports/camera';

const STATES = {
  'not-determined': 'unasked',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export function createPermissions(): Permissions {
  const refreshers = new Set<() => void>();
  return {
    watch(listener) {
      const refresh = (): void =>
        listener({
          camera: STATES[VisionCamera.cameraPermissionStatus],
          microphone: STATES[VisionCamera.microphonePermissionStatus],
        });
      const subscription = AppState.addEventListener('change', refresh);
      refreshers.add(refresh);
      refresh();
      return () => {
        subscription.remove();
        refreshers.delete(refresh);
      };
    },

    async request(name) {
      if (name === 'camera') await VisionCamera.requestCameraPermission();
      else await VisionCamera.requestMicrophonePermission();
      refreshers.forEach((refresh) => refresh());
    },
  };
}
