import { localServer } from '../../../../../dev/testing/server';
import { apiOverHttp, uploadFile } from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { countFrom, makeVideo, readCounters } from '../../../../../dev/testing/video';
import { waitFor } from '../../../../../dev/testing/wait-for';
import { recordings } from '../../core/collections';

test('ten uploads at once, through the deployed functions, each play their own video', async () => {
  const server = localServer();
  const api = apiOverHttp(await aUser(server));
  const lengths = countFrom(30, 40);

  async function uploadAndPlay(frames) {
    const file = await makeVideo({ sound: false, output: ['-frames:v', frames] });
    const { recordingId, shareSlug } = await uploadFile(api, file);
    const recording = recordings(server.db).doc(recordingId);
    await waitFor(async () => (await recording.get()).get('masterReady'), { everyMs: 500 });
    return readCounters((await api('openRecording', { shareSlug })).playbackUrl);
  }

  const played = await Promise.all(lengths.map(uploadAndPlay));

  expect(played).toEqual(lengths.map((frames) => countFrom(0, frames)));
});
