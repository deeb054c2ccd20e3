import { countFrames, type FrameRange } from '@showfinch/contracts';
import { ffmpeg, mediaInput } from '../ffmpeg';
import { concatInput } from './concat';
import { SERVED_MP4, TIMESCALE } from './encoding';
import { isPicture, readTracks } from './tracks';

/** Frames of a file or URL that has the master's settings. They start on a keyframe. */
export interface Piece extends FrameRange {
  source: string;
}

/** Joins pieces of picture, and the sound for all of them, into one MP4 without decoding any. */
export async function joinPieces(
  pieces: readonly Piece[],
  sound: string | null,
  output: string,
): Promise<void> {
  const entries = pieces.map(({ source, start, end }) => ({
    source,
    inpoint: start,
    // Half a frame early, so that rounding cannot let the next frame in.
    outpoint: end - 0.5,
    duration: end - start,
  }));
  await ffmpeg([
    await concatInput(entries, `${output}.txt`),
    sound ? [mediaInput(sound), '-map', '0:v', '-map', '1:a'] : ['-map', '0:v'],
    ['-c', 'copy', '-copyts', TIMESCALE, SERVED_MP4, output],
  ]);

  // The phone deletes its own file once a master exists, so a join is never taken on trust.
  const frames = Number((await readTracks(output)).find(isPicture)?.nb_frames);
  if (frames !== countFrames(pieces)) {
    throw new Error(`A join has ${frames} frames, not ${countFrames(pieces)}`);
  }
}
