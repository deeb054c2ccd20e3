import {
  frameAt,
  FRAMES_PER_SECOND,
  MAX_VIDEO_MS,
  type Aspect,
  type Filmstrip,
} from '@showfinch/contracts';
import { ffmpeg } from '../ffmpeg';
import { concatInput } from './concat';
import { HOLD_LAST_FRAME, ONE_JPEG, TO_JPEG_COLOURS } from './encoding';

const MAX_FRAMES = 60;
const MAX_COLUMNS = 10;
/** Each keyframe gets a slot of time so long that it lands inside, however far back it is found. */
const SLOT_SECONDS = (3 * MAX_VIDEO_MS) / 1000;
const FRAME_SIZES = {
  portrait: { frameWidth: 90, frameHeight: 160 },
  landscape: { frameWidth: 192, frameHeight: 108 },
  square: { frameWidth: 128, frameHeight: 128 },
} as const;

type FilmstripLayout = Omit<Filmstrip, 'url'>;

/** At most one frame a second, which is how often a master has a keyframe. */
export function layOutFilmstrip(aspect: Aspect, durationMs: number): FilmstripLayout {
  const frameCount = Math.min(MAX_FRAMES, Math.ceil(durationMs / 1000));
  return { ...FRAME_SIZES[aspect], frameCount, columns: Math.min(frameCount, MAX_COLUMNS) };
}

/** Decodes one keyframe for each frame of the strip, so a long video costs little more. */
export async function writeFilmstrip(
  video: string,
  durationMs: number,
  layout: FilmstripLayout,
  output: string,
): Promise<void> {
  const { frameCount, columns } = layout;
  const frames = Array.from({ length: frameCount }, (_, index) =>
    frameAt(((index + 0.5) * durationMs) / frameCount),
  );
  const rows = Array.from({ length: Math.ceil(frameCount / columns) }, (_, row) =>
    writeRow(
      video,
      frames.slice(row * columns, (row + 1) * columns),
      layout,
      `${output}.${row}.jpg`,
    ),
  );
  await Promise.all(rows);
  await ffmpeg(['-i', `${output}.%d.jpg`, '-vf', `tile=1x${rows.length}`, ONE_JPEG, output]);
}

async function writeRow(
  video: string,
  frames: readonly number[],
  { columns, frameWidth, frameHeight }: FilmstripLayout,
  output: string,
): Promise<void> {
  const entries = frames.map((frame) => ({
    source: video,
    inpoint: frame,
    outpoint: frame + 1,
    duration: SLOT_SECONDS * FRAMES_PER_SECOND,
  }));
  const size = `${frameWidth}:${frameHeight}`;
  const filters = [
    `setpts=PTS+${SLOT_SECONDS / 2}/TB`,
    `fps=1/${SLOT_SECONDS}:start_time=0:round=down:eof_action=pass,${HOLD_LAST_FRAME}`,
    `scale=${size}:force_original_aspect_ratio=increase:${TO_JPEG_COLOURS},crop=${size}`,
    `tile=${columns}x1,setsar=1`,
  ];
  await ffmpeg([
    ['-copyts', '-skip_frame', 'nokey', await concatInput(entries, `${output}.txt`)],
    ['-an', '-vf', filters.join(','), ONE_JPEG, output],
  ]);
}
