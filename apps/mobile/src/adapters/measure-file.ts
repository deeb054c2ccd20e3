import { Image } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../ports/files';
import type { PickedFile } from '../ports/pickers';
import { readMovieLengthMs } from '../utils/movie-length';

type Measures = Pick<PickedFile, 'width' | 'height' | 'durationMs'>;

/** What the document picker doesn't say. The server judges a file that can't be measured here. */
export function measureFile(files: Files, path: string, isPhoto: boolean): Promise<Measures> {
  const measuring = isPhoto
    ? Image.getSize(`file://${encodeURI(path)}`)
    : measureVideo(files, path);
  return measuring.catch(() => ({}));
}

async function measureVideo(files: Files, path: string): Promise<Measures> {
  const fileBytes = await files.size(path);
  // blob-util reads only whole files, so each range is copied out first.
  const scratch = `${path}.range`;

  async function read(offset: number, wanted: number): Promise<Uint8Array> {
    const bytes = Math.min(wanted, fileBytes - offset);
    if (bytes <= 0) return new Uint8Array();
    await files.copyRange(path, scratch, { offset, bytes });
    const numbers: number[] = await BlobUtil.fs.readFile(scratch, 'ascii');
    await files.remove(scratch);
    return Uint8Array.from(numbers);
  }

  return { durationMs: await readMovieLengthMs(read) };
}
