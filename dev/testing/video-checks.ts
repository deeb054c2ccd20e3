import { readLevels } from '@showfinch/functions/src/media/video/levels';
import { isPicture, readTracks, type Track } from '@showfinch/functions/src/media/video/tracks';
import sharp, { type Region } from 'sharp';
import { counterOf, GRID } from './video';

const LEVEL_MS = 2;
const BEEP_DECIBELS = 70;

/** A sound for `makeVideo`: a beep during the frame whose counter is `BEEP_FRAME`, each second. */
export const BEEP_FRAME = 20;
export const BEEPS = `sine=frequency=1000:sample_rate=48000:samples_per_frame=1600,volume='4*eq(mod(n,30),${BEEP_FRAME})':eval=frame`;

/** The moments, in milliseconds, at which a beep starts. */
export async function readBeeps(source: string): Promise<number[]> {
  const isLoud = (await readLevels(source, LEVEL_MS)).map((level) => level > BEEP_DECIBELS);
  return isLoud.flatMap((loud, index) => (loud && !isLoud[index - 1] ? index * LEVEL_MS : []));
}

/** The greatest distance between two lists of moments, which is endless if their counts differ. */
export function worstDriftMs(heard: readonly number[], expected: readonly number[]): number {
  if (heard.length !== expected.length) return Infinity;
  return Math.max(...heard.map((ms, index) => Math.abs(ms - (expected[index] ?? 0))));
}

export async function readPicture(source: string): Promise<Track | undefined> {
  return (await readTracks(source)).find(isPicture);
}

/** The counter in a picture such as a thumbnail, or in one region of it. */
export async function readImageCounter(image: Buffer, region?: Region): Promise<number> {
  const area = region ? sharp(image).extract(region) : sharp(image);
  return counterOf(await area.resize(GRID, GRID, { fit: 'fill' }).greyscale().raw().toBuffer());
}

export async function download(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The store answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function statusOf(url: string): Promise<number> {
  return (await fetch(url, { method: 'HEAD' })).status;
}
