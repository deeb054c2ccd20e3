import type { Cast } from './cast';
import type { ShareSheet } from './share-sheet';
import type { Video } from './video';

/** The ports that watching a recording and passing it on stand on. */
export interface PlaybackPorts {
  video: Video;
  cast: Cast;
  shareSheet: ShareSheet;
}
