import { writeFile } from 'node:fs/promises';
import { isUrl, NETWORK_OPTIONS, NETWORK_PROTOCOLS, type Arguments } from '../ffmpeg';
import { secondsOf } from './encoding';

/** A stretch of a file or URL, counted in frames. It is read from the keyframe before `inpoint`. */
interface Entry {
  source: string;
  inpoint: number;
  outpoint: number;
  /** How long after this entry's `inpoint` the next entry's comes. */
  duration: number;
}

/** Writes a list for ffmpeg's concat demuxer, and gives the arguments that read it as one input. */
export async function concatInput(entries: readonly Entry[], list: string): Promise<Arguments> {
  await writeFile(list, entries.flatMap(linesOf).join('\n'));
  return [
    ['-f', 'concat', '-safe', 0, '-auto_convert', 0],
    ['-protocol_whitelist', `file,${NETWORK_PROTOCOLS}`, '-i', list],
  ];
}

function linesOf({ source, ...times }: Entry): string[] {
  const options = isUrl(source) ? Object.entries(NETWORK_OPTIONS) : [];
  return [
    `file '${source.replaceAll("'", "'\\''")}'`,
    ...options.map(([name, value]) => `option ${name} ${value}`),
    ...Object.entries(times).map(([name, frames]) => `${name} ${secondsOf(frames)}`),
  ];
}
