import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import NativeCourier from '../../specs/NativeCourier';
import type { Files } from '../ports/files';
import { clock } from './clock';

/** Android's client has no write timeout, so a dead connection would hold the queue for ever. */
const STALL_MS = 60_000;

export function createFiles(): Files {
  const { fs } = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/takes`;
  const folderMade = makeFolder(folder);
  const locate = (path: string): string => (path.startsWith('/') ? path : `${folder}/${path}`);

  async function size(path: string): Promise<number> {
    return (await fs.exists(locate(path))) ? (await fs.stat(locate(path))).size : 0;
  }

  async function remove(path: string): Promise<void> {
    if (await fs.exists(locate(path))) await fs.unlink(locate(path));
  }

  return {
    locate,
    size,
    remove,
    sha256: (path) => fs.hash(locate(path), 'sha256'),
    put: (path, url, onProgress) => put(locate(path), url, onProgress),

    async copyRange(from, to, { offset, bytes }) {
      await folderMade;
      // On iOS `slice` logs a line for every 10 kB, which makes it slow.
      if (NativeCourier) await NativeCourier.copyRange(locate(from), locate(to), offset, bytes);
      else await fs.slice(locate(from), locate(to), offset, offset + bytes);
      if ((await size(to)) !== bytes) throw new Error('A part was not copied whole');
    },

    async move(from, to) {
      await folderMade;
      await fs.mv(locate(from), locate(to));
    },
  };
}

async function makeFolder(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) return;
  await BlobUtil.fs.mkdir(path);
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);
}

async function put(path: string, url: string, onProgress: (bytes: number) => void): Promise<void> {
  const request = BlobUtil.fetch('PUT', url, {}, BlobUtil.wrap(path));
  let hasMoved = false;
  let stopWatching = clock.after(STALL_MS, cancelIfStalled);

  function cancelIfStalled(): void {
    if (!hasMoved) return void request.cancel();
    hasMoved = false;
    stopWatching = clock.after(STALL_MS, cancelIfStalled);
  }

  try {
    const response = await request.uploadProgress((sentBytes) => {
      hasMoved = true;
      onProgress(sentBytes);
    });
    const { status } = response.info();
    if (!(status >= 200 && status < 300)) throw new Error(`The store answered ${status}`);
  } finally {
    stopWatching();
  }
}
