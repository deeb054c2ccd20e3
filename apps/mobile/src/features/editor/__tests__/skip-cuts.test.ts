import { createPlayback } from '../../../stores/playback-store';
import { skipCuts } from '../skip-cuts';

/** A minute, of which 0:05 to 0:10 and 0:20 to 0:50 are kept. */
function aPreviewAt(positionMs: number) {
  const playback = createPlayback(async () => undefined);
  playback.follow({
    playbackUrl: 'url',
    urlLifetimeMs: 960_000,
    version: 1,
    durationMs: 60_000,
    keptRanges: null,
  });
  skipCuts(playback, [
    { startMs: 5000, endMs: 10_000 },
    { startMs: 20_000, endMs: 50_000 },
  ]);
  playback.seek(positionMs);
  return playback;
}

test('playing begins where the kept part does', () => {
  const preview = aPreviewAt(0);

  preview.play();

  expect(preview.getState().positionMs).toBe(5000);
});

test('playing jumps over a cut', () => {
  const preview = aPreviewAt(9900);
  preview.play();

  preview.events.onProgress(10_010);

  expect(preview.getState().positionMs).toBe(20_000);
});

test('playing stops where the kept part ends', () => {
  const preview = aPreviewAt(49_900);
  preview.play();

  preview.events.onProgress(50_010);

  expect(preview.getState().isPaused).toBe(true);
});

test('Play after the kept part starts over', () => {
  const preview = aPreviewAt(50_000);

  preview.play();

  expect(preview.getState()).toMatchObject({ positionMs: 5000, isPaused: false });
});

test('a paused preview may look inside a cut', () => {
  expect(aPreviewAt(15_000).getState().positionMs).toBe(15_000);
});
