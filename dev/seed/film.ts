import { sha256 } from '@showfinch/functions/src/core/digest';
import { ffmpeg } from '@showfinch/functions/src/media/ffmpeg';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { LOCAL } from '../paths';
import { makeSpeech } from '../testing/speech';
import { slideSvg } from './slide';
import type { Talk } from './talks';

/** Gives the path of a video in which each slide stands while its sentences are read. */
export async function film(talk: Talk): Promise<string> {
  const scenes = talk.slides.map((slide) => ({ svg: slideSvg(talk, slide), said: slide.said }));
  const folder = join(LOCAL, 'demo-videos', sha256(JSON.stringify(scenes)).slice(0, 16));
  const file = (name: string): string => join(folder, name);
  if (existsSync(file('talk.mp4'))) return file('talk.mp4');
  await mkdir(folder, { recursive: true });

  const sentences = scenes.flatMap(({ said }) => said);
  const { path: sound, lines, durationMs } = await makeSpeech(file('sound.wav'), sentences);
  let playlist = '';
  let shownUntilMs = 0;
  for (const [index, { svg, said }] of scenes.entries()) {
    await sharp(Buffer.from(svg)).toFile(file(`${index}.png`));
    const endMs = lines.find(({ text }) => text === said.at(-1))?.endMs ?? durationMs;
    playlist += `file ${index}.png\nduration ${endMs - shownUntilMs}ms\n`;
    shownUntilMs = endMs;
  }
  await writeFile(file('slides.txt'), playlist);

  await ffmpeg([
    ['-f', 'concat', '-i', file('slides.txt'), '-i', sound],
    ['-vf', 'tpad=stop=-1:stop_mode=clone,fps=5,scale=out_color_matrix=bt709,format=yuv420p'],
    ['-colorspace', 'bt709', '-preset', 'veryfast', '-crf', 18, '-t', `${durationMs}ms`],
    file('draft.mp4'),
  ]);
  await rename(file('draft.mp4'), file('talk.mp4'));
  return file('talk.mp4');
}
