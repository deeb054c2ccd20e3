import { AppRegistry, AppState, Platform } from 'react-native';
import NativeCourier from '../../specs/NativeCourier';
import NativeKeepAlive from '../../specs/NativeKeepAlive';
import type { BackgroundTransfer, TransferProgress } from '../ports/background-transfer';
import { createCourier } from './courier';
import { showUploadProgress } from './upload-notification';

/** Android drops the updates of a notification that changes more than a few times a second. */
const MIN_UPDATE_GAP_MS = 1000;

export function createBackgroundTransfer(functionsUrl: string): BackgroundTransfer {
  let progress: TransferProgress | null = null;
  let nextUpdateAt = 0;
  let notifying = Promise.resolve();
  const taskEndings: (() => void)[] = [];

  function update(): void {
    nextUpdateAt = progress ? Date.now() + MIN_UPDATE_GAP_MS : 0;
    NativeKeepAlive.keepRunning(progress !== null);
    if (!progress) taskEndings.splice(0).forEach((end) => end());
    if (Platform.OS === 'android') {
      // One at a time, or a slow update would bring back a notification that was removed.
      notifying = notifying.then(() => showUploadProgress(progress)).catch(console.warn);
    }
  }

  // UploadService.kt starts this task. It only stays open, which keeps Android's timers running.
  AppRegistry.registerHeadlessTask('uploads', () => async () => {
    if (progress) await new Promise<void>((end) => taskEndings.push(end));
  });

  // Both systems take background time away in the end, and grant it anew to an app on screen.
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && progress) update();
  });

  return {
    report(latest) {
      progress = latest;
      if (!progress || Date.now() >= nextUpdateAt) update();
    },
    courier: NativeCourier ? createCourier(NativeCourier, functionsUrl) : null,
  };
}
