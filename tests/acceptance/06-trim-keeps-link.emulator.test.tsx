import { call } from '../../dev/testing/api';
import { adjust, aPhoneWatching, detailLink } from '../../dev/testing/app/watching';
import { localServer } from '../../dev/testing/server';
import { visitLink } from '../../dev/testing/share-link';
import { apiOverHttp, uploadFile } from '../../dev/testing/uploads';
import { aUser } from '../../dev/testing/users';
import { countFrom, makeVideo, readCounters } from '../../dev/testing/video';

test('check 6: a minute trimmed to 5–50 s plays 45 s on the same link, as version 2', async () => {
  const owner = await aUser(localServer());
  const upload = await uploadFile(apiOverHttp(owner), await makeVideo({ seconds: 60 }));
  const phone = await aPhoneWatching(detailLink(upload.recordingId), owner);

  await phone.tap('Edit');
  await adjust(phone, 'Trim start', 5);
  await adjust(phone, 'Trim end', -10);
  await phone.tap('Save');

  await phone.see('Copy link');
  await phone.see('0:45', 90_000);
  const { version, playbackUrl } = await call('openRecording', { shareSlug: upload.shareSlug });
  expect(version).toBe(2);
  expect(await readCounters(playbackUrl ?? '')).toEqual(countFrom(5 * 30, 50 * 30));
  expect((await visitLink(upload.shareUrl)).media?.durationSeconds).toBeCloseTo(45, 0);
});
