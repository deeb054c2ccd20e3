import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { Ports } from '@showfinch/mobile/src/ports/ports';
import { createActivityStandIns, type ActivityStandIns } from '../stand-ins/activity';
import { createCaptureStandIns, type CaptureStandIns } from '../stand-ins/capture';
import type { Footage } from '../stand-ins/capture/footage';
import type { ChosenFile } from '../stand-ins/capture/pickers';
import { createCoreStandIns, type CoreStandIns } from '../stand-ins/core';
import { createPlaybackStandIns, type PlaybackStandIns } from '../stand-ins/playback';
import { browserVideo } from './browser-video';
import footage from './footage.json';

export type BrowserStandIns = CoreStandIns &
  CaptureStandIns &
  ActivityStandIns &
  Omit<PlaybackStandIns, 'video'> &
  Pick<Ports, 'video'>;

const clock: Clock = {
  now: Date.now,
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export function createBrowserStandIns(): BrowserStandIns {
  const core = createCoreStandIns(localStorage);
  core.clipboard.copy = (text) => void navigator.clipboard.writeText(text);
  addEventListener('online', () => core.network.setOnline(true));
  addEventListener('offline', () => core.network.setOnline(false));

  const capture = createCaptureStandIns(core, { clock, footageOf: fetchFootage });
  capture.pickers.choose = chooseFiles;

  return {
    ...core,
    ...capture,
    ...createActivityStandIns(),
    ...createPlaybackStandIns(),
    video: browserVideo,
  };
}

async function fetchFootage(): Promise<Footage> {
  const response = await fetch(footage.name);
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    durationMs: footage.seconds * 1000,
  };
}

async function chooseFiles(): Promise<ChosenFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
      isPhoto: file.type.startsWith('image/'),
    })),
  );
}
