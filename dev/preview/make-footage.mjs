import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import footage from './footage.json' with { type: 'json' };

const FOLDER = join(import.meta.dirname, '../../.local/preview-footage');

/** Makes, once, the video that the preview's camera and screen recorder film. */
export function folderWithFootage() {
  const path = join(FOLDER, footage.name);
  if (existsSync(path)) return FOLDER;
  const args = [
    '-v error -f lavfi -i testsrc2=size=270x480:rate=30 -f lavfi -i anullsrc',
    `-t ${footage.seconds} -c:v libx264 -preset ultrafast -crf 32 -g 60 -pix_fmt yuv420p -c:a aac`,
    '-movflags frag_keyframe+delay_moov+default_base_moof -f mp4 -',
  ];
  const video = execFileSync('ffmpeg', args.join(' ').split(' '), { maxBuffer: Infinity });
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(path, video);
  return FOLDER;
}
