import { MAX_PHOTO_PIXELS } from '@showfinch/contracts';
import { readFile } from 'node:fs/promises';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { UnusableFile } from './unusable-file';
import { THUMBNAIL_SIDE } from './video/thumbnail';
import type { Size } from './video/tracks';
import type { Workspace } from './workspace';

/** Android refuses to draw a larger bitmap. */
const MAX_SERVED_PIXELS = 25_000_000;
const READ_OPTIONS = { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' } as const;

// An SVG is a document that can name other files, not a photo.
sharp.block({ operation: ['VipsForeignLoadSvg', 'VipsForeignLoadVips'] });

export interface Photo extends Size {
  playbackKey: string;
  thumbnailKey: string;
}

/** The header of an image, or null for any other file. */
export async function readImageHeader(file: string): Promise<Metadata | null> {
  const header = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (header && header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new UnusableFile('photoTooLarge');
  }
  return header;
}

/** ffmpeg reads no animated WebP, but it does read the same animation as a GIF. */
export async function writeAsGif(file: string, output: string): Promise<void> {
  await decoding(
    sharp(file, { ...READ_OPTIONS, animated: true })
      .gif({ effort: 1 })
      .toFile(output),
  );
}

/** Stores the photo upright and without metadata, and its thumbnail. */
export async function storePhoto(
  workspace: Workspace,
  file: string,
  header: Metadata,
): Promise<Photo> {
  const input = header.compression === 'hevc' ? await decoding(heicAsJpeg(file)) : file;
  const image = sharp(input, READ_OPTIONS).autoOrient();
  const scale = Math.sqrt(MAX_SERVED_PIXELS / (header.width * header.height));
  image.resize(within(Math.floor(Math.max(header.width, header.height) * Math.min(1, scale))));

  const isPng = header.format === 'png' || header.hasAlpha;
  const served = workspace.newPath(isPng ? 'png' : 'jpg');
  const encoded = isPng ? image.png() : image.jpeg({ quality: 90 });
  const { width, height } = await decoding(encoded.toFile(served));

  const thumbnail = workspace.newPath('jpg');
  await sharp(served)
    .resize(within(THUMBNAIL_SIDE))
    .flatten({ background: 'white' })
    .toFile(thumbnail);
  const [playbackKey, thumbnailKey] = await Promise.all([
    workspace.store(served),
    workspace.store(thumbnail),
  ]);
  return { width, height, playbackKey, thumbnailKey };
}

function within(side: number): ResizeOptions {
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

async function heicAsJpeg(file: string): Promise<Buffer> {
  const { default: convert } = await import('heic-convert');
  return Buffer.from(await convert({ buffer: await readFile(file), format: 'JPEG', quality: 1 }));
}

function decoding<Result>(work: Promise<Result>): Promise<Result> {
  return work.catch(() => {
    throw new UnusableFile('damagedFile');
  });
}
