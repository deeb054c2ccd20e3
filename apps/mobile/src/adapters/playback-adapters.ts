import type { PlaybackPorts } from '../ports/playback-ports';
import { cast } from './cast';
import { shareSheet } from './share-sheet';
import { video } from './video';

export function createPlaybackAdapters(): PlaybackPorts {
  return { video, cast, shareSheet };
}
