import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import NativeCourier from '../../specs/NativeCourier';
import type { BackgroundTransfer, Courier, TransferProgress } from '../ports/background-transfer';
import { createCourier } from './courier';
import { keepRunningFor } from './keep-running';
import { showUploadProgress } from './upload-notification';
import { createUploadReminder } from './upload-reminder';

/** Android drops the updates of a notification that changes more than a few times a second. */
const MIN_UPDATE_GAP_MS = 1000;
const QUEUE = Symbol('queue');

export function createBackgroundTransfer(functionsUrl: string): BackgroundTransfer {
  const remind = createUploadReminder();
  let progress: TransferProgress | null = null;
  let shipmentCount = 0;
  let nextUpdateAt = 0;
  let notifying = Promise.resolve();

  function notify(): Promise<void> {
    if (Platform.OS === 'android') return showUploadProgress(progress);
    const hasUnsentBytes = progress !== null && progress.sentBytes < progress.totalBytes;
    return remind(AppState.currentState === 'background' && hasUnsentBytes && shipmentCount === 0);
  }

  function update(): void {
    nextUpdateAt = progress ? Date.now() + MIN_UPDATE_GAP_MS : 0;
    keepRunningFor(QUEUE, progress !== null);
    // One at a time, or a slow update would bring back a notification that was removed.
    notifying = notifying.then(notify).catch(console.warn);
  }

  function counted({ carry, cancel }: Courier): Courier {
    return {
      cancel,
      async carry(shipment, onPartSent) {
        shipmentCount += 1;
        update();
        await carry(shipment, onPartSent);
        shipmentCount -= 1;
        update();
      },
    };
  }

  // Both systems take background time away in the end, and grant it anew to an app on screen.
  AppState.addEventListener('change', () => {
    if (progress) update();
  });

  // This shows no prompt. Until the Inbox asks in full, notices go quietly to Notification Center.
  if (Platform.OS === 'ios') notifee.requestPermission({ provisional: true }).catch(console.warn);

  return {
    report(latest) {
      progress = latest;
      if (!progress || Platform.OS === 'ios' || Date.now() >= nextUpdateAt) update();
    },
    courier: NativeCourier ? counted(createCourier(NativeCourier, functionsUrl)) : null,
  };
}
