import { ffmpeg, mediaInput, type Arguments } from '@showfinch/functions/src/media/ffmpeg';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { LOCAL } from '../paths';

const CACHE_FOLDER = join(LOCAL, 'test-media');

/** A frame shows its number in binary, as a grid of black and white cells that fills it. */
export const GRID = 4;
const CELLS = GRID * GRID;

export interface VideoOptions {
  seconds?: number;
  width?: number;
  height?: number;
  fps?: number;
  /** True for a steady tone, or an ffmpeg source such as `flite=text=hello`. */
  sound?: boolean | string;
  container?: 'mp4' | 'mov' | 'ts' | 'mkv' | 'webm';
  /** In 2 s fragments, which survive a crash. Otherwise the index comes last. */
  fragmented?: boolean;
  /** A filter for the picture, applied once the counter is drawn. */
  filter?: string;
  /** Further output options, which win over the defaults. */
  output?: Arguments;
}

/** The path of the file that ffmpeg makes from these arguments. It is shared, so only read it. */
export async function makeMedia(extension: string, args: Arguments): Promise<string> {
  const name = createHash('sha256').update(JSON.stringify(args)).digest('hex').slice(0, 20);
  const path = join(CACHE_FOLDER, `${name}.${extension}`);
  if (existsSync(path)) return path;
  await mkdir(CACHE_FOLDER, { recursive: true });
  const unfinished = join(CACHE_FOLDER, `${randomUUID()}.${extension}`);
  await ffmpeg([args, unfinished]);
  await rename(unfinished, path);
  return path;
}

/** A video whose frames count up from 0: by default 2 s of 160×90 H.264 and AAC in an MP4. */
export function makeVideo(options: VideoOptions = {}): Promise<string> {
  const { seconds = 2, width = 160, height = 90, fps = 30, sound = true } = options;
  const { container = 'mp4', fragmented = false, filter = 'null', output = [] } = options;
  const picture = [
    `color=size=${GRID}x${GRID}:rate=${fps}:duration=${seconds},format=gray`,
    `geq=lum='255*mod(floor(N/pow(2,X+${GRID}*Y)),2)'`,
    `scale=${width}:${height}:flags=neighbor,setsar=1,format=yuv420p`,
    filter,
  ];
  const soundSource = sound === true ? 'sine=frequency=440:sample_rate=48000' : sound;
  const codecs =
    container === 'webm'
      ? ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-c:a', 'libopus']
      : ['-c:v', 'libx264', '-preset', 'superfast', '-c:a', 'aac', '-aac_coder', 'fast'];
  return makeMedia(container, [
    ['-f', 'lavfi', '-i', picture.join(',')],
    soundSource ? ['-f', 'lavfi', '-i', `${soundSource},apad,atrim=end=${seconds}`] : [],
    [codecs, '-g', Math.round(2 * fps), '-sc_threshold', 0, '-fps_mode', 'vfr'],
    fragmented ? ['-movflags', 'frag_keyframe+delay_moov+default_base_moof'] : [],
    output,
  ]);
}

/**
 * The counter of each frame of a file or URL, as a player shows it. Where the counter fills only
 * the middle of the frame, `area` gives its size.
 */
export async function readCounters(
  source: string,
  area?: { width: number; height: number },
): Promise<number[]> {
  const crop = area ? `crop=${area.width}:${area.height},` : '';
  const cells = await ffmpeg([
    mediaInput(source),
    ['-vf', `${crop}format=gray,scale=${GRID}:${GRID}:flags=area`],
    ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-'],
  ]);
  return countFrom(0, cells.length / CELLS).map((frame) =>
    counterOf(cells.subarray(frame * CELLS, (frame + 1) * CELLS)),
  );
}

export function counterOf(cells: Buffer): number {
  return cells.reduce((counter, grey, bit) => (grey > 127 ? counter + 2 ** bit : counter), 0);
}

/** The counters from `start` up to, and not including, `end`. */
export function countFrom(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
