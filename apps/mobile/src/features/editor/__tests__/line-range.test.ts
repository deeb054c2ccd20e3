import { lineRange } from '../line-range';

const LINE = { startMs: 1000, endMs: 4000 };

test('a struck line takes the breath after it along', () => {
  expect(lineRange(LINE, { startMs: 4600, endMs: 9000 }, 60_000).endMs).toBe(4600);
});

test('a struck line leaves a long pause alone', () => {
  expect(lineRange(LINE, { startMs: 30_000, endMs: 33_000 }, 60_000)).toEqual(LINE);
});

test('a last line that runs past the video ends with it', () => {
  expect(lineRange(LINE, undefined, 3980).endMs).toBe(3980);
});
