import { aspectOf } from '@showfinch/contracts';
import { AppState } from 'react-native';
import NativeScreenRecorder, { type NativeTake } from '../../specs/NativeScreenRecorder';
import type { ScreenTake } from '../ports/screen-recorder';
import type { Unsubscribe } from '../ports/unsubscribe';

/** A writer that dies sends no event, so a live take is looked at again and again. */
const LIVE_CHECK_MS = 2000;

function toScreenTake({ width, height, isWriting, ending, ...take }: NativeTake): ScreenTake {
  return {
    ...take,
    aspect: aspectOf(width, height),
    ending: isWriting ? null : (ending ?? 'interrupted'),
  };
}

export function watchScreenTakes(listener: (takes: ScreenTake[]) => void): Unsubscribe {
  let isWatching = true;
  let lastTold = '';
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  async function check(): Promise<void> {
    const takes = (await NativeScreenRecorder.listTakes()).map(toScreenTake);
    if (!isWatching) return;
    clearTimeout(nextCheck);
    if (takes.some((take) => take.ending === null)) nextCheck = setTimeout(check, LIVE_CHECK_MS);

    const summary = JSON.stringify(takes);
    if (summary === lastTold) return;
    lastTold = summary;
    listener(takes);
  }

  // A suspended app misses events.
  const subscriptions = [
    NativeScreenRecorder.onChange(check),
    AppState.addEventListener('change', check),
  ];
  void check();

  return () => {
    isWatching = false;
    clearTimeout(nextCheck);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
