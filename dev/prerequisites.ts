import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PREREQUISITES = {
  firebase: 'the Firebase CLI',
  java: 'Java',
  ffmpeg: 'ffmpeg',
  ffprobe: 'ffprobe',
};

export function findProgram(name: string): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

export function requirePrerequisites(): void {
  const missing = Object.entries(PREREQUISITES)
    .filter(([program]) => !findProgram(program))
    .map(([, name]) => name);
  if (missing.length === 0) return;
  throw new Error(`Install ${new Intl.ListFormat('en').format(missing)} first: see the README.`);
}
