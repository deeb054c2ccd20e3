import type { VideoViewProps } from '@showfinch/mobile/src/ports/video';
import { createCastStandIn, type CastStandIn } from './cast';
import { createShareSheetStandIn, type ShareSheetStandIn } from './share-sheet';
import { createSimulatedOutput, type SimulatedOutput } from './simulated-output';

export interface PlaybackStandIns {
  video: SimulatedOutput<VideoViewProps>;
  cast: CastStandIn;
  shareSheet: ShareSheetStandIn;
}

export function createPlaybackStandIns(): PlaybackStandIns {
  return {
    video: createSimulatedOutput(),
    cast: createCastStandIn(),
    shareSheet: createShareSheetStandIn(),
  };
}
