// npm run build:functions -- [folder]
import { build } from 'esbuild';
import { join, resolve } from 'node:path';
import { bundleOptions, writeManifest } from './bundle';

/** The image of this runtime includes ffmpeg. */
const NODE_VERSION = 24;

async function buildInto(folder: string): Promise<void> {
  await writeManifest(folder, NODE_VERSION);
  await build({ ...bundleOptions(join(__dirname, '../src/index.ts'), folder), logLevel: 'info' });
}

void buildInto(resolve(process.argv[2] ?? join(__dirname, '../dist')));
