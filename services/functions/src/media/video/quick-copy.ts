import { ffmpeg, mediaInput } from '../ffmpeg';
import { SERVED_MP4 } from './encoding';
import type { Video } from './probe';
import { isHdr } from './tracks';

/** H.264's notes to the player (SEI), where some cameras write their position. */
const SIDE_NOTES_UNIT = 6;

export function playsEverywhere({ picture, sounds, hasHiddenFrames }: Video): boolean {
  return (
    picture.codec_name === 'h264' &&
    (picture.pix_fmt === 'yuv420p' || picture.pix_fmt === 'yuvj420p') &&
    !isHdr(picture) &&
    !hasHiddenFrames &&
    sounds.length <= 1 &&
    sounds.every((sound) => sound.codec_name === 'aac')
  );
}

/** Moves the picture and sound into an ordinary MP4, without decoding them. */
export async function writeQuickCopy(file: string, video: Video, output: string): Promise<void> {
  await ffmpeg([
    mediaInput(file),
    [video.picture, ...video.sounds].map(({ index }) => ['-map', `0:${index}`]),
    ['-c', 'copy', '-bsf:v', `filter_units=remove_types=${SIDE_NOTES_UNIT}`],
    [SERVED_MP4, output],
  ]);
}
