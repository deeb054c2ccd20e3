import { frameAt, FRAMES_PER_SECOND, type Aspect, type Filmstrip } from '@showfinch/contracts';
import { ffmpeg } from '../ffmpeg';
import { concatInput } from './concat';
import { HOLD_LAST_FRAME, ONE_JPEG, TO_JPEG_COLOURS } from './encoding';

const MAX_FRAMES = 60;
const MAX_COLUMNS = 10;
const FRAME_SIZES = {
  portrait: { frameWidth: 90, frameHeight: 160 },
  landscape: { frameWidth: 192, frameHeight: 108 },
  square: { frameWidth: 128, frameHeight: 128 },
} as const;

export type FilmstripLayout = Omit<Filmstrip, 'url'>;

/** At most one frame a second, which is how often a master has a keyframe. */
export function layOutFilmstrip(aspect: Aspect, durationMs: number): FilmstripLayout {
  const frameCount = Math.min(MAX_FRAMES, Math.ceil(durationMs / 1000));
  return { ...FRAME_SIZES[aspect], frameCount, columns: Math.min(frameCount, MAX_COLUMNS) };
}

/** Decodes one keyframe for each frame of the strip, so a long video costs what a short one does. */
export async function writeFilmstrip(
  video: string,
  durationMs: number,
  { frameCount, columns, frameWidth, frameHeight }: FilmstripLayout,
  output: string,
): Promise<void> {
  // Each keyframe gets a slot so long that it lands in its own, however far back it was found.
  const slotSeconds = 2 * Math.ceil(durationMs / 1000);
  const entries = Array.from({ length: frameCount }, (_, index) => {
    const inpoint = frameAt(((index + 0.5) * durationMs) / frameCount);
    return {
      source: video,
      inpoint,
      outpoint: inpoint + 1,
      duration: slotSeconds * FRAMES_PER_SECOND,
    };
  });
  const size = `${frameWidth}:${frameHeight}`;
  const filters = [
    `setpts=PTS+${slotSeconds / 2}/TB`,
    `fps=1/${slotSeconds}:start_time=0:round=down:eof_action=pass,${HOLD_LAST_FRAME}`,
    `scale=${size}:force_original_aspect_ratio=increase:${TO_JPEG_COLOURS},crop=${size}`,
    `tile=${columns}x${Math.ceil(frameCount / columns)},setsar=1`,
  ];
  await ffmpeg([
    ['-copyts', '-skip_frame', 'nokey', await concatInput(entries, `${output}.txt`)],
    ['-an', '-vf', filters.join(','), ONE_JPEG, output],
  ]);
}
