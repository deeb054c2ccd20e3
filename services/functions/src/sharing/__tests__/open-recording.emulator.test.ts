import { aRecording, aTeam } from '../../../../../dev/testing/builders';
import { callOn, isolatedServer } from '../../../../../dev/testing/server';
import { insightsOf } from '../../core/collections';

const server = isolatedServer();
const SAID = {
  transcript: [{ startMs: 0, endMs: 900, text: 'Hello.' }],
  summary: 'Hello.',
  chapters: [],
};
let team;

beforeAll(async () => {
  team = await aTeam(server);
});

const open = ({ shareSlug }) => callOn(server, 'openRecording', { shareSlug });

test('a recording that is still uploading opens with no URLs', async () => {
  const fields = { status: 'uploading', playbackKey: null, thumbnailKey: null };

  expect(await open(await aRecording(server, team.owner, fields))).toMatchObject({
    status: 'uploading',
    playbackUrl: null,
    thumbnailUrl: null,
    captionsUrl: null,
  });
});

test("URLs last the video's length and 15 minutes", async () => {
  const recording = await aRecording(server, team.owner, { durationMs: 60_000 });
  const signGet = jest.spyOn(server.objects, 'signGet');

  await open(recording);

  expect(signGet).toHaveBeenCalledWith(recording.playbackKey, 16 * 60);
});

test.each([
  ['the current version are given', 2, SAID],
  ['an earlier version are withheld', 1, null],
])('the insights of %s', async (_name, version, expected) => {
  const recording = await aRecording(server, team.owner, { version: 2, insightsState: 'ready' });
  await insightsOf(server.db, recording.id).set({ ...SAID, version });

  expect((await open(recording)).insights).toEqual(expected);
});

test("thumbnails are signed for the caller's library alone", async () => {
  const { orgId, spaceId, owner, member } = team;
  const own = await aRecording(server, member);
  const shared = await aRecording(server, owner, { orgId, spaceId });
  const unshared = await aRecording(server, owner, { orgId });
  const recordingIds = [own.id, shared.id, unshared.id, 'x'.repeat(20)];

  const { urls } = await callOn(server, 'signThumbnails', { recordingIds }, member);

  expect(Object.keys(urls)).toEqual([own.id, shared.id]);
});
