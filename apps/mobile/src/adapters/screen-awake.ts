import NativeKeepAlive from '../../specs/NativeKeepAlive';
import type { ScreenAwake } from '../ports/screen-awake';

export const screenAwake: ScreenAwake = {
  set: (isKeptAwake) => NativeKeepAlive.keepScreenOn(isKeptAwake),
};
