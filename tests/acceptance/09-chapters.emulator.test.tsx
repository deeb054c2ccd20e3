import { indexAtTime } from '@showfinch/contracts';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aPhoneWatching } from '../../dev/testing/app/watching';
import { aTeam } from '../../dev/testing/builders';
import { localServer } from '../../dev/testing/server';
import { makeSpeech } from '../../dev/testing/speech';
import { THREE_TOPICS } from '../../dev/testing/three-topics';
import { apiOverHttp, uploadFile } from '../../dev/testing/uploads';
import { waitFor } from '../../dev/testing/wait-for';

let folder, speech, viewer, link, chapters;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'showfinch-test-'));
  const picture = 'color=size=160x90';
  speech = await makeSpeech(join(folder, 'talk.mp4'), THREE_TOPICS.flat(), { picture });
  const { owner, member, orgId, spaceId } = await aTeam(localServer());
  const api = apiOverHttp(owner);
  const { shareSlug, shareUrl } = await uploadFile(api, speech.path, { orgId, spaceId });
  const insights = async () => (await api('openRecording', { shareSlug })).insights;
  ({ chapters } = await waitFor(insights, { everyMs: 500 }));
  [viewer, link] = [member, shareUrl];
});
afterAll(() => rm(folder, { recursive: true }));

test('check 9: speech on three topics has a chapter within a sentence of each topic’s start', () => {
  const sentences = THREE_TOPICS.flat();
  // A chapter starts in the pause before its sentence, which is under way a second later.
  const sentenceAt = (startMs) => indexAtTime(speech.lines, startMs + 1000);

  expect(chapters).toHaveLength(3);
  THREE_TOPICS.forEach(([opening], topic) => {
    const sentencesOff = sentenceAt(chapters[topic].startMs) - sentences.indexOf(opening);
    expect(Math.abs(sentencesOff)).toBeLessThanOrEqual(1);
  });
});

test('check 9: tapping chapter 2 jumps playback to its start', async () => {
  const phone = await aPhoneWatching(link, viewer);
  await phone.tap('Chapters');

  await phone.tap(chapters[1].title);

  expect(phone.ports.video.current().positionMs).toBe(chapters[1].startMs);
});
