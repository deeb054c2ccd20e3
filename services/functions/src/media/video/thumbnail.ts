import { FRAMES_PER_SECOND } from '@showfinch/contracts';
import { ffmpeg, mediaInput } from '../ffmpeg';
import { HOLD_LAST_FRAME, ONE_JPEG, secondsOf, TO_JPEG_COLOURS } from './encoding';

export const THUMBNAIL_SIDE = 720;

/** Takes the frame one second in, by when a camera has settled, or the middle of a short clip. */
export async function writeThumbnail(
  video: string,
  frameCount: number,
  output: string,
): Promise<void> {
  const frame = Math.min(FRAMES_PER_SECOND, Math.floor(frameCount / 2));
  const height = `min(ih,${THUMBNAIL_SIDE}/max(1,dar))`;
  const filters = [
    `fps=${FRAMES_PER_SECOND},${HOLD_LAST_FRAME},trim=start_pts=0`,
    `scale=w='ceil(${height}*dar)':h='ceil(${height})':${TO_JPEG_COLOURS},setsar=1`,
  ];
  await ffmpeg([
    ['-noaccurate_seek', '-ss', secondsOf(frame), mediaInput(video)],
    ['-vf', filters.join(','), ONE_JPEG, output],
  ]);
}
