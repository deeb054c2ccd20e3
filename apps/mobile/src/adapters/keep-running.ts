import { AppRegistry, AppState, Platform } from 'react-native';
import NativeKeepAlive from '../../specs/NativeKeepAlive';
import type { PickedFile } from '../ports/pickers';

/** Long enough for picked files to be moved into the queue, which then has its own reason. */
const QUEUEING_MS = 5000;

const reasons = new Set<symbol>();
const taskEndings: (() => void)[] = [];

// UploadService.kt starts this task. It only stays open, which keeps Android's timers running.
AppRegistry.registerHeadlessTask('uploads', () => async () => {
  if (reasons.size > 0) await new Promise<void>((end) => taskEndings.push(end));
});

/** Keeps JavaScript running off screen for as long as there is a reason, and the system allows. */
export function keepRunningFor(reason: symbol, isOn: boolean): void {
  if (isOn) reasons.add(reason);
  else reasons.delete(reason);
  NativeKeepAlive.keepRunning(reasons.size > 0);
  if (reasons.size === 0) taskEndings.splice(0).forEach((end) => end());
}

/** A picker goes on copying a large file after it has closed, and people leave meanwhile. */
export async function keepRunningWhile(pick: () => Promise<PickedFile[]>): Promise<PickedFile[]> {
  const reason = Symbol('picker');
  const release = (): void => keepRunningFor(reason, false);
  // Android's service shows a notification, so it waits for the return from the picker.
  if (Platform.OS === 'ios') keepRunningFor(reason, true);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') keepRunningFor(reason, true);
  });

  let picked: PickedFile[] = [];
  try {
    picked = await pick();
    return picked;
  } finally {
    appState.remove();
    if (picked.length > 0) setTimeout(release, QUEUEING_MS);
    else release();
  }
}
