import { FRAMES_PER_SECOND, type FrameRange } from '@showfinch/contracts';
import { availableParallelism } from 'node:os';
import { ffmpeg, mediaInput } from '../ffmpeg';
import { inParallel } from '../in-parallel';
import { MASTER_PICTURE, secondsOf } from './encoding';
import { joinPieces, type Piece } from './join';
import { writeCutSound } from './sound';
import { hasSound } from './tracks';

/** Writes the kept frames of a master as one MP4. Its working files stand beside `output`. */
export async function writeCut(
  master: string,
  kept: readonly FrameRange[],
  output: string,
): Promise<void> {
  const [pieces, sound] = await Promise.all([
    inParallel(kept, availableParallelism(), (range) =>
      piecesOf(master, range, `${output}.${range.start}.mp4`),
    ),
    soundOf(master, kept, `${output}.m4a`),
  ]);
  await joinPieces(pieces.flat(), sound, output);
}

/** Only the frames between a cut and the next keyframe are encoded. The rest are copied. */
async function piecesOf(
  master: string,
  { start, end }: FrameRange,
  edge: string,
): Promise<Piece[]> {
  const pastKeyframe = start % FRAMES_PER_SECOND;
  if (pastKeyframe === 0) return [{ source: master, start, end }];

  const keyframe = start - pastKeyframe;
  const edgeEnd = Math.min(end, keyframe + FRAMES_PER_SECOND);
  await ffmpeg([
    ['-ss', secondsOf(keyframe), mediaInput(master)],
    ['-vf', `trim=start_frame=${pastKeyframe},setpts=PTS-STARTPTS`],
    ['-an', '-frames:v', edgeEnd - start, MASTER_PICTURE, edge],
  ]);
  const encoded = { source: edge, start: 0, end: edgeEnd - start };
  return edgeEnd < end ? [encoded, { source: master, start: edgeEnd, end }] : [encoded];
}

async function soundOf(
  master: string,
  kept: readonly FrameRange[],
  output: string,
): Promise<string | null> {
  if (!(await hasSound(master))) return null;
  await writeCutSound(master, kept, output);
  return output;
}
