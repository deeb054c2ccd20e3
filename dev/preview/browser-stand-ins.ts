import type { PlaybackPorts } from '@showfinch/mobile/src/ports/playback-ports';
import { createCoreStandIns, type CoreStandIns } from '../stand-ins/core';
import { createPlaybackStandIns, type PlaybackStandIns } from '../stand-ins/playback';
import { browserVideo } from './browser-video';

export type BrowserStandIns = CoreStandIns &
  Omit<PlaybackStandIns, 'video'> &
  Pick<PlaybackPorts, 'video'>;

export function createBrowserStandIns(): BrowserStandIns {
  const core = createCoreStandIns(localStorage);
  core.clipboard.copy = (text) => void navigator.clipboard.writeText(text);
  addEventListener('online', () => core.network.setOnline(true));
  addEventListener('offline', () => core.network.setOnline(false));
  return { ...core, ...createPlaybackStandIns(), video: browserVideo };
}
