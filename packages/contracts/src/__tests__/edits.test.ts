import fc from 'fast-check';
import { composeEdit, MAX_SEGMENTS, segmentsSchema } from '../edits';
import { frameAt } from '../timeline';
import { range, ranges, SEEDED } from './ranges';

const framesIn = (kept) =>
  kept.flatMap(({ startMs, endMs }) =>
    Array.from({ length: frameAt(endMs) - frameAt(startMs) }, (_, n) => frameAt(startMs) + n),
  );

describe('composeEdit', () => {
  const edits = fc.array(ranges(10_000), { minLength: 1, maxLength: 4 });

  test('a cut in an edited version lands on the moment of the master that it showed', () => {
    const kept = [range(0, 10_000), range(20_000, 60_000)];
    expect(composeEdit(kept, [range(5000, 32_000)])).toEqual([
      range(5000, 10_000),
      range(20_000, 42_000),
    ]);
  });

  test('any run of edits keeps the frames that cutting each version in turn would', () => {
    const property = fc.property(edits, ([first, ...later]) => {
      const cutInTurn = later.reduce(
        (shown, segments) => framesIn(segments).flatMap((frame) => shown[frame] ?? []),
        framesIn(first),
      );
      expect(framesIn([first, ...later].reduce(composeEdit, null))).toEqual(cutInTurn);
    });
    fc.assert(property, SEEDED);
  });

  test('the kept ranges are in order, none is empty and no two touch', () => {
    const property = fc.property(edits, (run) => {
      const edges = run.reduce(composeEdit, null).flatMap(({ startMs, endMs }) => [startMs, endMs]);
      expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
    });
    fc.assert(property, SEEDED);
  });

  test('a split with nothing deleted cuts nothing', () => {
    expect(composeEdit(null, [range(0, 1234), range(1234, 5000)])).toEqual([range(0, 5000)]);
  });
});

describe('segmentsSchema', () => {
  const validate = (segments) => segmentsSchema(60_000).validate(segments);
  const slivers = Array.from({ length: MAX_SEGMENTS }, (_, n) => range(2 * n, 2 * n + 1));

  test.each([
    ['the whole video', [range(0, 60_000)]],
    ['exactly one second', [range(59_000, 60_000)]],
    ['segments that touch', [range(0, 1000), range(1000, 2000)]],
    ['a short segment beside a long one', [range(0, 100), range(5000, 6000)]],
  ])('accepts %s', (_name, segments) => {
    expect(validate(segments)).toEqual({ value: segments });
  });

  test('puts segments in order of time', () => {
    const { value } = validate([range(5000, 6000), range(0, 1000)]);
    expect(value).toEqual([range(0, 1000), range(5000, 6000)]);
  });

  test.each([
    ['no segments', []],
    ['a start before zero', [range(-1, 5000)]],
    ['an end past the video', [range(0, 60_001)]],
    ['an end before its start', [range(0, 2000), range(5000, 4000)]],
    ['an empty segment', [range(0, 2000), range(5000, 5000)]],
    ['segments that overlap', [range(0, 2000), range(1999, 4000)]],
    ['a segment inside another', [range(0, 9000), range(2000, 4000)]],
    ['only segments under a second', [range(0, 999), range(2000, 2999)]],
    ['a time that is not a number', [range(0, NaN)]],
    ['too many segments', [...slivers, range(5000, 6000)]],
  ])('refuses %s', (_name, segments) => {
    expect(validate(segments).error?.message).toBe('invalidSegments');
  });
});
