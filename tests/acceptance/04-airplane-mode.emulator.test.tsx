import {
  aCreatorsPhone,
  openRecorder,
  playedOnLink,
  recordFor,
} from '../../dev/testing/app/capture-steps';
import { countFrom } from '../../dev/testing/video';
import { waitFor } from '../../dev/testing/wait-for';

test('check 4: an upload resumes after 30 s of airplane mode, with no part doubled', async () => {
  const phone = await aCreatorsPhone();
  const { files, network, clock } = phone.ports;
  const put = files.put.bind(files);
  const storedKeys: string[] = [];
  let transfers = 0;
  files.put = async (path, url) => {
    if (++transfers === 3) network.setOnline(false);
    if (!network.isOnline) throw new Error('Airplane mode');
    await put(path, url);
    storedKeys.push(new URL(url).pathname);
  };
  await openRecorder(phone, 'Screen');
  const id = await recordFor(phone, 20);
  await phone.tap('Stop');
  await waitFor(() => !network.isOnline);
  await phone.see(/^Waiting to resume/);

  await clock.advance(30_000);
  network.setOnline(true);

  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 600));
  expect([storedKeys.length, new Set(storedKeys).size]).toEqual([4, 4]);
});
