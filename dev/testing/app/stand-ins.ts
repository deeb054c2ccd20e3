import { createCoreStandIns, type CoreStandIns } from '../../stand-ins/core';
import { createPlaybackStandIns, type PlaybackStandIns } from '../../stand-ins/playback';

export type StandIns = CoreStandIns & PlaybackStandIns;

export function createStandIns(): StandIns {
  return { ...createCoreStandIns(), ...createPlaybackStandIns() };
}
