import NativeKeepAlive from '../../specs/NativeKeepAlive';
import type { NativePorts } from '../ports/native-ports';
import { createBackgroundTransfer } from './background-transfer';
import { liveIndicator } from './live-indicator';
import { createScreenRecorder } from './screen-recorder';

/** Call it once. A callable's address is `${functionsUrl}/${name}`. */
export function createNativeAdapters({ functionsUrl }: { functionsUrl: string }): NativePorts {
  return {
    screenRecorder: createScreenRecorder(functionsUrl),
    liveIndicator,
    backgroundTransfer: createBackgroundTransfer(functionsUrl),
    screenAwake: { set: (isKeptAwake) => NativeKeepAlive.keepScreenOn(isKeptAwake) },
  };
}
