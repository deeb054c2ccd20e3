import { launchChromium } from '../../../../../dev/testing/chromium';
import { callOn, localServer } from '../../../../../dev/testing/server';
import { enterPassword, playVideo, shownBy } from '../../../../../dev/testing/share-link';
import { addInsights, aStoredRecording } from '../../../../../dev/testing/stored-recording';
import { aTranscript } from '../../../../../dev/testing/transcript';
import { aUser } from '../../../../../dev/testing/users';
import { waitFor } from '../../../../../dev/testing/wait-for';
import { recordings } from '../../core/collections';

const SAID = {
  transcript: aTranscript(['First line.', 'Second <b>line</b>.'], 2000),
  summary: 'The summary.',
  chapters: [
    { startMs: 0, title: 'Opening' },
    { startMs: 3000, title: 'Ending' },
  ],
};
const server = localServer();
let browser, page, owner;

beforeAll(async () => {
  [browser, owner] = await Promise.all([launchChromium(), aUser(server)]);
});
afterAll(() => browser.close());

beforeEach(async () => {
  page = await browser.newPage({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.clock.install();
});
afterEach(() => page.close());

const change = ({ id }, fields) => recordings(server.db).doc(id).update(fields);
const ofVideo = (read) => page.locator('video').evaluate(read);
const position = () => waitFor(() => ofVideo((video) => video.readyState && video.currentTime));
const skipToNextPoll = () => page.clock.fastForward(10_000);

async function open({ query = '', said = null, ...fields } = {}) {
  const recording = await aStoredRecording(server, owner, fields);
  if (said) await addInsights(server, recording.id, said);
  await page.goto(recording.shareUrl + query);
  return recording;
}

test('a title and a name with markup, quotes and line breaks stay text', async () => {
  const text = `"><img src=x> & 'so'\n</title><script>on`;

  await open({ title: text, ownerName: text });

  expect(await page.locator('h1, .facts bdi').allTextContents()).toEqual([text, text]);
  expect(await page.locator('[property="og:title"]').getAttribute('content')).toBe(text);
});

test('a processing page turns into the video by itself', async () => {
  const recording = await open({ status: 'processing' });
  expect(await shownBy(page)).toBe('processing');

  await change(recording, { status: 'ready' });
  await skipToNextPoll();

  expect(await playVideo(page)).toMatchObject({ width: 160 });
});

test('a photo shows as a picture', async () => {
  await open({ kind: 'importPhoto' });

  expect(await page.locator('.stage img').evaluate((photo) => photo.naturalWidth)).toBe(160);
});

test('a link to a moment starts there, also after the password', async () => {
  const { id: recordingId, shareUrl } = await aStoredRecording(server, owner);
  await callOn(server, 'setSharing', { recordingId, password: 'sésame' }, owner);
  await page.goto(`${shareUrl}?t=3`);

  await enterPassword(page, 'sésame');

  expect(await position()).toBe(3);
});

test('the password opens a link that was copied with the full stop after it', async () => {
  const { id: recordingId, shareUrl } = await aStoredRecording(server, owner);
  await callOn(server, 'setSharing', { recordingId, password: 'abcd' }, owner);
  await page.goto(`${shareUrl}.`);

  await enterPassword(page, 'abcd');

  expect(await shownBy(page)).toBe('video');
});

test('a browser that plays it twice counts as one view', async () => {
  const { id } = await open();
  const play = () => Promise.all([page.waitForResponse(/\/view$/), playVideo(page)]);

  await play();
  await page.reload();
  await play();

  expect((await recordings(server.db).doc(id).get()).get('viewCount')).toBe(1);
});

test('an expired URL is renewed without losing the place', async () => {
  let requests = 0;
  await page.route(/\.mp4/, (route) =>
    requests++ ? route.continue() : route.fulfill({ status: 403 }),
  );

  await open({ query: '?t=2' });

  expect(await position()).toBe(2);
});

test('a video that keeps failing offers to try again', async () => {
  await page.route(/\.mp4/, (route) => route.fulfill({ status: 500 }));
  await open();
  await page.getByText('The video could not be loaded.').waitFor();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  expect(await waitFor(() => ofVideo((video) => video.videoWidth))).toBe(160);
});

test('an open page stays on the same picture through an edit of an edit', async () => {
  const { playbackKey } = await aStoredRecording(server, owner, { durationMs: 2000 });
  const recording = await open({ keptRanges: [{ startMs: 10_000, endMs: 14_000 }] });
  await ofVideo((video) => (video.currentTime = 3));

  const keptRanges = [{ startMs: 12_000, endMs: 14_000 }];
  await change(recording, { version: 2, playbackKey, keptRanges });
  await skipToNextPoll();

  await waitFor(() => ofVideo((video) => video.duration < 3));
  expect(await position()).toBe(1);
});

test('an open page stops showing a recording that turns private', async () => {
  const { id: recordingId } = await open();

  await callOn(server, 'setSharing', { recordingId, visibility: 'private' }, owner);
  await Promise.all([page.waitForEvent('load'), skipToNextPoll()]);

  expect(await shownBy(page)).toBe('private');
});

test('a transcript that was pending appears by itself', async () => {
  const { id } = await open({ insightsState: 'pending', masterReady: false });
  await page.getByText('Preparing the transcript').waitFor();

  await addInsights(server, id, SAID);
  await skipToNextPoll();

  expect(await page.getByRole('region', { name: 'Summary' }).innerText()).toBe('The summary.');
});

test.each([
  ['failed', 'Transcript unavailable'],
  ['ready', 'No speech was found in this recording.'],
])('%s insights with no transcript leave %p in place of the tabs', async (insightsState, note) => {
  await open({ insightsState });

  expect(await page.locator('#insights').innerText()).toBe(note);
});

test('tapping a chapter plays from its start', async () => {
  await open({ said: SAID });
  await page.getByRole('radio', { name: 'Chapters' }).check();

  await page.getByRole('button', { name: 'Ending' }).click();

  expect(await waitFor(() => ofVideo(({ played }) => played.length && played.start(0)))).toBe(3);
});

test('the transcript marks the current line', async () => {
  await open({ said: SAID, query: '?t=3' });
  await position();

  await page.getByRole('radio', { name: 'Transcript' }).check();

  expect(await page.locator('[aria-current] span').innerText()).toBe('Second <b>line</b>.');
});

test('the transcript is copied with its times', async () => {
  await open({ said: SAID });
  await page.getByRole('radio', { name: 'Transcript' }).check();

  await page.getByRole('button', { name: 'Copy transcript' }).click();

  const copied = await waitFor(() => page.evaluate(() => navigator.clipboard.readText()));
  expect(copied).toBe('0:00 First line.\n0:02 Second <b>line</b>.');
});

test('captions that were turned on are on for the next recording', async () => {
  await open({ said: SAID });
  await page.getByRole('button', { name: 'Captions' }).click();

  await open({ said: SAID });

  const firstCue = ({ textTracks: [track] }) => track.mode === 'showing' && track.cues[0]?.text;
  expect(await waitFor(() => ofVideo(firstCue))).toBe('First line.');
});
