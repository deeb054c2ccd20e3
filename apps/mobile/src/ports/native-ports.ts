import type { BackgroundTransfer } from './background-transfer';
import type { LiveIndicator } from './live-indicator';
import type { ScreenAwake } from './screen-awake';
import type { ScreenRecorder } from './screen-recorder';

/** The ports that stand on the app's own native modules. */
export interface NativePorts {
  screenRecorder: ScreenRecorder;
  liveIndicator: LiveIndicator;
  backgroundTransfer: BackgroundTransfer;
  screenAwake: ScreenAwake;
}
