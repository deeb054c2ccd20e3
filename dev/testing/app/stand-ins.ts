import { createActivityStandIns, type ActivityStandIns } from '../../stand-ins/activity';
import { createCaptureStandIns, type CaptureStandIns } from '../../stand-ins/capture';
import { createCoreStandIns, type CoreStandIns } from '../../stand-ins/core';
import { createPlaybackStandIns, type PlaybackStandIns } from '../../stand-ins/playback';
import { testCaptureSetting } from '../capture-setting';
import type { FakeClock } from '../clock';

export type StandIns = CoreStandIns &
  CaptureStandIns<FakeClock> &
  PlaybackStandIns &
  ActivityStandIns;

export function createStandIns(): StandIns {
  const core = createCoreStandIns();
  return {
    ...core,
    ...createCaptureStandIns(core, testCaptureSetting()),
    ...createPlaybackStandIns(),
    ...createActivityStandIns(),
  };
}
