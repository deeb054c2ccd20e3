import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileToShare, ShareSheet } from '../ports/share-sheet';

// Android's share provider serves the cache folder, and no other folder of the app.
const FOLDER = `${BlobUtil.fs.dirs.CacheDir}/shared`;

async function download({ url, fileName, signal, onProgress }: FileToShare): Promise<string> {
  // The receiving app may read a file after the sheet has closed, so each stays until the next.
  if (await BlobUtil.fs.exists(FOLDER)) await BlobUtil.fs.unlink(FOLDER);
  await BlobUtil.fs.mkdir(FOLDER);

  const path = `${FOLDER}/${fileName}`;
  const task = BlobUtil.config({ path }).fetch('GET', url);
  signal.addEventListener('abort', () => task.cancel());
  const response = await task.progress((received, total) =>
    onProgress(Number(received) / Number(total)),
  );
  const { status } = response.info();
  if (status !== 200) throw new Error(`The download was answered with ${status}`);
  return `file://${FOLDER}/${encodeURIComponent(fileName)}`;
}

export const shareSheet: ShareSheet = {
  async shareLink({ url, title }) {
    await Share.open({ url, subject: title, failOnCancel: false });
  },
  async shareFile(file) {
    await Share.open({ url: await download(file), failOnCancel: false });
  },
};
