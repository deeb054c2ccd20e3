import { readFile } from 'node:fs/promises';
import { drainTasks, isolatedServer } from '../../../../../dev/testing/server';
import {
  apiInProcess,
  complete,
  cutParts,
  sendParts,
  startUpload,
} from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { countFrom, makeVideo, readCounters } from '../../../../../dev/testing/video';

/** As FragmentWriter.swift writes: fragments that begin at 0.1 s, with no edit list. */
const BROADCAST_FILE = {
  seconds: 4,
  output: [
    ['-bf', 0, '-output_ts_offset', 0.1, '-use_editlist', 0, '-avoid_negative_ts', 'disabled'],
    ['-movflags', 'frag_keyframe+empty_moov+default_base_moof+frag_discont'],
  ],
};

/** A take whose last part is still on the phone. The extension has no sign-in. */
async function aStoppedBroadcast() {
  const server = isolatedServer();
  const app = apiInProcess(server, await aUser(server));
  const extension = apiInProcess(server, null);
  const { uploadId, shareSlug } = await startUpload(app, { kind: 'screen' });
  const parts = cutParts(await readFile(await makeVideo(BROADCAST_FILE)), 16_000);
  await sendParts(extension, uploadId, parts.slice(0, -1));

  return {
    sendLastPart: () => sendParts(extension, uploadId, parts.slice(-1)),
    complete: () => complete(extension, uploadId, parts, []),
    async openLink() {
      await drainTasks(server);
      return extension('openRecording', { shareSlug });
    },
  };
}

test('a take that the extension completes by itself plays each of its frames once', async () => {
  const broadcast = await aStoppedBroadcast();

  await broadcast.sendLastPart();
  await broadcast.complete();

  const { playbackUrl } = await broadcast.openLink();
  expect(await readCounters(playbackUrl)).toEqual(countFrom(0, 120));
});

test('a spare completion that runs ahead of the last part does no harm', async () => {
  const broadcast = await aStoppedBroadcast();

  await broadcast.complete();
  await broadcast.sendLastPart();
  await broadcast.complete();

  expect(await broadcast.openLink()).toMatchObject({ status: 'ready', version: 1 });
});
