import { ffmpeg, mediaInput } from '../ffmpeg';
import { SERVED_MP4 } from './encoding';
import type { Video } from './probe';
import { isHdr, isInterlaced } from './tracks';

/** Drops H.264's side notes (SEI), where some dashcams, drones and camcorders write their position. */
const WITHOUT_SIDE_NOTES = ['-bsf:v', 'filter_units=remove_types=6'];

export function playsEverywhere({ picture, sounds, hasHiddenFrames }: Video): boolean {
  return (
    picture.codec_name === 'h264' &&
    (picture.pix_fmt === 'yuv420p' || picture.pix_fmt === 'yuvj420p') &&
    !isHdr(picture) &&
    !isInterlaced(picture) &&
    !hasHiddenFrames &&
    sounds.length <= 1 &&
    sounds.every((sound) => sound.codec_name === 'aac')
  );
}

/** Moves the picture and sound into an ordinary MP4, without decoding them. */
export async function writeQuickCopy(
  video: Video,
  output: string,
  { isImport }: { isImport: boolean },
): Promise<void> {
  await ffmpeg([
    mediaInput(video.file),
    [video.picture, ...video.sounds].map(({ index }) => ['-map', `0:${index}`]),
    // The filter triples the copy's time, and the app's own recorders write no position.
    isImport ? WITHOUT_SIDE_NOTES : [],
    ['-c', 'copy', SERVED_MP4, output],
  ]);
}
