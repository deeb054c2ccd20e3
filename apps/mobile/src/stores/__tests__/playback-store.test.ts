import { createPlayback, type Media } from '../playback-store';

function aMedia(fields: Partial<Media> = {}): Media {
  return {
    playbackUrl: 'first',
    urlLifetimeMs: 960_000,
    version: 1,
    durationMs: 60_000,
    keptRanges: null,
    ...fields,
  };
}

/** A playback at 0:42, whose server gives the URLs "renewed 1", "renewed 2" and so on. */
function aPlayback(media = aMedia()) {
  const reopen = jest.fn(async (): Promise<Media | undefined> =>
    aMedia({ playbackUrl: `renewed ${reopen.mock.calls.length}` }),
  );
  const playback = createPlayback(reopen);
  playback.follow(media);
  playback.seek(42_000);
  return { ...playback, reopen, settled: () => new Promise(setImmediate) };
}

test('a moment chosen before the video is known is where it starts', () => {
  const playback = createPlayback(async () => undefined);

  playback.seek(42_000);
  playback.follow(aMedia());

  expect(playback.getState().positionMs).toBe(42_000);
});

test.each([
  [-5000, 0],
  [70_000, 60_000],
])('a seek to %i ms stops at %i ms', (toMs, positionMs) => {
  const playback = aPlayback();

  playback.seek(toMs);

  expect(playback.getState().positionMs).toBe(positionMs);
});

test('a late report of the old position does not undo a seek', () => {
  const playback = aPlayback();

  playback.events.onProgress(3000);

  expect(playback.getState().positionMs).toBe(42_000);
});

test('a video that is still loading has not started', () => {
  const playback = aPlayback();
  playback.play();

  playback.events.onProgress(42_000);

  expect(playback.getState().hasStarted).toBe(false);
});

test('Play after the end starts over', () => {
  const playback = aPlayback();
  playback.events.onEnd();

  playback.play();

  expect(playback.getState()).toMatchObject({ positionMs: 0, isPaused: false });
});

test('a new URL for the same version does not interrupt it', () => {
  const playback = aPlayback();

  playback.follow(aMedia({ playbackUrl: 'second' }));

  expect(playback.getState().url).toBe('first');
});

test('a new version goes on at the same picture', () => {
  const playback = aPlayback();
  const keptRanges = [{ startMs: 10_000, endMs: 60_000 }];

  playback.follow(aMedia({ playbackUrl: 'edited', version: 2, durationMs: 50_000, keptRanges }));

  expect(playback.getState()).toMatchObject({ url: 'edited', positionMs: 32_000 });
});

test('an error renews the URL and keeps the place', async () => {
  const playback = aPlayback();

  playback.events.onError();
  await playback.settled();

  expect(playback.getState()).toMatchObject({
    url: 'renewed 1',
    positionMs: 42_000,
    hasFailed: false,
  });
});

test('a stall on a URL that has run out renews it', async () => {
  const playback = aPlayback(aMedia({ urlLifetimeMs: -1 }));

  playback.events.onBuffering(true);
  await playback.settled();

  expect(playback.getState().url).toBe('renewed 1');
});

test('a second error at the same place fails without asking again', async () => {
  const playback = aPlayback();
  playback.events.onError();
  await playback.settled();

  playback.events.onError();

  expect(playback.getState().hasFailed).toBe(true);
  expect(playback.reopen).toHaveBeenCalledTimes(1);
});

test('an error fails when the server cannot be reached', async () => {
  const playback = aPlayback();
  playback.reopen.mockResolvedValue(undefined);

  playback.events.onError();
  await playback.settled();

  expect(playback.getState()).toMatchObject({ hasFailed: true, isBuffering: false });
});
