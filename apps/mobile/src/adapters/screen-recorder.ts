import { AppState, Platform } from 'react-native';
import NativeScreenRecorder from '../../specs/NativeScreenRecorder';
import { FULL_DISK_BYTES, LARGEST_TAKE_BYTES, LONGEST_TAKE_MS } from '../capture/limits';
import type { ScreenRecorder, ScreenTake } from '../ports/screen-recorder';
import { LARGEST_PART_BYTES } from '../uploads/part-list';
import { watchScreenTakes } from './screen-takes';

/** iOS counts down three seconds, and the user may close its sheet meanwhile. */
const DECLINED_AFTER_MS = 6000;

interface Wait {
  take: Promise<ScreenTake | null>;
  giveUp(): void;
}

/** iOS never says that its prompt was declined. The sign is an app back in front with no take. */
function waitForTake(recordingId: string): Wait {
  let resolveTake: (take: ScreenTake | null) => void;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  const take = new Promise<ScreenTake | null>((resolve) => (resolveTake = resolve));

  function resetDeadline(state: string | null | undefined): void {
    clearTimeout(deadline);
    if (state === 'active') deadline = setTimeout(() => settle(null), DECLINED_AFTER_MS);
  }

  function settle(result: ScreenTake | null): void {
    clearTimeout(deadline);
    appState.remove();
    stopWatching();
    resolveTake(result);
  }

  const appState = AppState.addEventListener('change', resetDeadline);
  const stopWatching = watchScreenTakes((takes) => {
    const started = takes.find((listed) => listed.recordingId === recordingId);
    if (started) settle(started);
  });
  resetDeadline(AppState.currentState);
  return { take, giveUp: () => settle(null) };
}

export function createScreenRecorder(functionsUrl: string): ScreenRecorder {
  NativeScreenRecorder.configure(
    functionsUrl,
    LONGEST_TAKE_MS,
    LARGEST_TAKE_BYTES,
    LARGEST_PART_BYTES,
    FULL_DISK_BYTES,
  );
  let wait: Wait | undefined;

  return {
    sendsOwnParts: Platform.OS === 'ios',
    choosesMicrophone: Platform.OS !== 'ios',
    async start({ recordingId, withMicrophone }) {
      if (!(await NativeScreenRecorder.prompt(recordingId, withMicrophone))) return null;
      wait = waitForTake(recordingId);
      return wait.take;
    },
    sendTo: (recordingId, uploadId) => NativeScreenRecorder.sendTo(recordingId, uploadId),
    stop() {
      wait?.giveUp();
      NativeScreenRecorder.stop();
    },
    watch: watchScreenTakes,
    forget: (recordingId) => NativeScreenRecorder.forget(recordingId),
  };
}
