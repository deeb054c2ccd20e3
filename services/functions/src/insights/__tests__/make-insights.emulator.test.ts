import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aRecording } from '../../../../../dev/testing/builders';
import { callOn, drainTasks, isolatedServer, runTask } from '../../../../../dev/testing/server';
import { makeSpeech } from '../../../../../dev/testing/speech';
import { apiInProcess, uploadFile } from '../../../../../dev/testing/uploads';
import { aUser } from '../../../../../dev/testing/users';
import { makeVideo } from '../../../../../dev/testing/video';
import { insightsOf, recordings } from '../../core/collections';
import { updateSearchEntry } from '../../search/search-index';
import { recordingPrefix } from '../../storage/object-store';
import { startInsights } from '../make-insights';

const HIRING = 'We are hiring two engineers and one designer this spring.';
const KITCHEN = 'The building has a large kitchen and a garden on the roof.';

let server, owner, folder, speech;

beforeAll(async () => {
  server = isolatedServer();
  owner = await aUser(server);
  folder = await mkdtemp(join(tmpdir(), 'showfinch-test-'));
  const picture = 'color=size=160x90';
  speech = await makeSpeech(join(folder, 'speech.mp4'), [HIRING, KITCHEN], { picture });
});
afterEach(() => {
  jest.restoreAllMocks();
  server.tasks.queued.length = 0;
});
afterAll(() => rm(folder, { recursive: true }));

async function aPendingRecording(video = speech.path) {
  const recording = await aRecording(server, owner, { insightsState: 'pending' });
  if (video) await server.objects.putFile(recording.playbackKey, video, 'video/mp4');
  return recording;
}

const taskFor = ({ id, version }) => ({
  functionName: 'makeInsights',
  payload: { recordingId: id, version },
});
const run = (recording, attempt) => runTask(server, taskFor(recording), attempt);
const open = ({ shareSlug }) => callOn(server, 'openRecording', { shareSlug });

async function captionFilesOf({ id }) {
  return (await server.objects.list(recordingPrefix(id))).filter(({ key }) => key.endsWith('.vtt'));
}

/** Runs the task, and makes a change once it has heard the speech and not yet published. */
async function runInterrupted(recording, change) {
  jest.spyOn(server.objects, 'putFile').mockImplementationOnce(async (...file) => {
    await change(recordings(server.db).doc(recording.id));
    await server.objects.putFile(...file);
  });
  await run(recording);
}

describe('startInsights', () => {
  const waiting = { masterReady: true, insightsState: 'pending', version: 1 };

  test.each([
    ['the master is ready', { ...waiting, masterReady: false }, waiting],
    ['a new version plays', waiting, { ...waiting, version: 2 }],
  ])('queues the task when %s', async (_, before, after) => {
    await startInsights(server, { id: 'r', before, after });

    expect(server.tasks.queued).toEqual([taskFor({ id: 'r', version: after.version })]);
  });

  test.each([
    ['an upload starts', undefined, { ...waiting, masterReady: false }],
    ['a view is counted', waiting, { ...waiting, viewCount: 1 }],
    ['a recording is deleted', waiting, undefined],
  ])('queues nothing when %s', async (_, before, after) => {
    await startInsights(server, { id: 'r', before, after });

    expect(server.tasks.queued).toEqual([]);
  });
});

describe('makeInsights', () => {
  test('a viewer gets the transcript', async () => {
    const recording = await aPendingRecording();
    await run(recording);

    expect(await open(recording)).toMatchObject({
      insightsState: 'ready',
      insights: { transcript: [{ text: HIRING }, { text: KITCHEN }] },
    });
  });

  test('captions are served as WebVTT', async () => {
    const recording = await aPendingRecording();
    await run(recording);

    const captions = await fetch((await open(recording)).captionsUrl);

    expect(captions.headers.get('content-type')).toMatch(/^text\/vtt/);
    expect(await captions.text()).toMatch(/^WEBVTT\n\n.* --> .*\nWe are hiring/);
  });

  test.each([
    ['no sound', false],
    ['no speech', true],
  ])('a video with %s ends ready, with nothing said', async (_, sound) => {
    const recording = await aPendingRecording(await makeVideo({ sound }));
    await run(recording);

    expect(await open(recording)).toMatchObject({
      insightsState: 'ready',
      insights: null,
      captionsUrl: null,
    });
  });

  test.each([
    ['pending while a retry follows', false, 'pending'],
    ['failed on the last attempt', true, 'failed'],
  ])('a video that cannot be read leaves insights %s', async (_, isLast, insightsState) => {
    const recording = await aPendingRecording(null);

    await expect(run(recording, { isLast })).rejects.toThrow();

    expect(await open(recording)).toMatchObject({ status: 'ready', insightsState });
  });

  test('a last attempt that works ends ready', async () => {
    const recording = await aPendingRecording();
    await run(recording, { isLast: true });

    expect((await open(recording)).insightsState).toBe('ready');
  });

  test('a task delivered twice at once leaves one captions file', async () => {
    const recording = await aPendingRecording();
    await Promise.all([run(recording), run(recording)]);

    expect(await captionFilesOf(recording)).toHaveLength(1);
  });

  test.each([
    ['edited', (ref) => ref.update({ version: 2 })],
    ['deleted', (ref) => ref.delete()],
  ])('nothing is kept for a recording that is %s meanwhile', async (_, change) => {
    const recording = await aPendingRecording();
    await runInterrupted(recording, change);

    expect((await insightsOf(server.db, recording.id).get()).exists).toBe(false);
    expect(await captionFilesOf(recording)).toEqual([]);
  });

  test('a line that an edit cut is gone from transcript, summary, captions and search', async () => {
    const api = apiInProcess(server, owner);
    const { recordingId: id, shareSlug } = await uploadFile(api, speech.path);
    const settle = async (version) => {
      await drainTasks(server);
      await run({ id, version });
      await updateSearchEntry(server.db, id);
      return open({ shareSlug });
    };
    const first = await settle(1);
    const segments = [{ startMs: first.insights.transcript[1].startMs, endMs: first.durationMs }];

    await api('saveEdit', { recordingId: id, baseVersion: 1, segments });

    const { insights, captionsUrl } = await settle(2);
    expect(insights).toMatchObject({ transcript: [{ text: KITCHEN }], summary: KITCHEN });
    expect(await (await fetch(captionsUrl)).text()).not.toMatch(/engineers/);
    expect((await api('searchRecordings', { query: 'engineers' })).hits).toEqual([]);
    expect((await api('searchRecordings', { query: 'kitchen' })).hits).toHaveLength(1);
  });
});
