import { LEVEL_MS, silencesIn } from '../silences';

/** Takes pairs of a length in seconds and a level in decibels. */
function silencesOf(...stretches) {
  const levels = stretches.flatMap(([seconds, level]) =>
    Array((seconds * 1000) / LEVEL_MS).fill(level),
  );
  return silencesIn(levels, levels.length * LEVEL_MS);
}

test.each([
  ['a loud speaker in a quiet room', 75, 20],
  ['a soft speaker', 40, 10],
  ['a noisy room', 75, 55],
])('a pause is found, and padded at both ends, for %s', (_name, speech, room) => {
  expect(silencesOf([2, speech], [3, room], [2, speech])).toEqual([{ startMs: 2250, endMs: 4750 }]);
});

test('a breath between sentences stays', () => {
  expect(silencesOf([2, 70], [0.8, 20], [2, 70])).toEqual([]);
});

test('a second speaker, far from the microphone, stays', () => {
  expect(silencesOf([2, 75], [3, 45], [2, 75], [0.5, 20])).toEqual([]);
});

test('silence at the start and the end is cut to the very edge', () => {
  expect(silencesOf([2, 20], [2, 70], [2, 20])).toEqual([
    { startMs: 0, endMs: 1750 },
    { startMs: 4250, endMs: 6000 },
  ]);
});

test('a recording that is silent throughout is not cut away', () => {
  expect(silencesOf([10, 0])).toEqual([]);
});
