import fc from 'fast-check';
import { captionCues, indexAtTime, MAX_CAPTION_ROW_LENGTH } from '../captions';

const SEEDED = { seed: 6, numRuns: 200 };
const sentences = fc
  .array(fc.stringMatching(/^[a-z]{1,14}$/), { minLength: 1, maxLength: 60, size: 'max' })
  .map((words) => words.join(' '));

const cuesOf = (text) => captionCues([{ startMs: 1000, endMs: 9000, text }]);

describe('captionCues', () => {
  test('a short line is one cue of one row', () => {
    expect(cuesOf('Hello team.')).toEqual([{ startMs: 1000, endMs: 9000, text: 'Hello team.' }]);
  });

  test('two rows are about as long as each other', () => {
    const [cue] = cuesOf('The new checkout page goes live on Monday morning.');

    expect(cue.text).toBe('The new checkout page goes\nlive on Monday morning.');
  });

  test('a cue has at most two rows of at most 42 characters', () => {
    const fits = (rows) =>
      rows.length <= 2 && rows.every((row) => row.length <= MAX_CAPTION_ROW_LENGTH);

    fc.assert(
      fc.property(sentences, (text) => cuesOf(text).every((cue) => fits(cue.text.split('\n')))),
      SEEDED,
    );
  });

  test('the cues hold every word in order', () => {
    fc.assert(
      fc.property(sentences, (text) => {
        expect(cuesOf(text).flatMap((cue) => cue.text.split(/\s/))).toEqual(text.split(' '));
      }),
      SEEDED,
    );
  });

  test('the cues of a line fill its time without a gap', () => {
    fc.assert(
      fc.property(sentences, (text) => {
        const cues = cuesOf(text);

        expect([...cues.map((cue) => cue.startMs), 9000]).toEqual([
          1000,
          ...cues.map((cue) => cue.endMs),
        ]);
      }),
      SEEDED,
    );
  });

  test('text with no spaces is cut into rows that fit', () => {
    const [cue] = cuesOf('字'.repeat(50));

    expect(cue.text).toBe(`${'字'.repeat(42)}\n${'字'.repeat(8)}`);
  });

  test('a blank line gives no cue', () => {
    expect(cuesOf(' \n')).toEqual([]);
  });
});

describe('indexAtTime', () => {
  const items = [{ startMs: 1000 }, { startMs: 2000 }, { startMs: 5000 }];

  test.each([
    [999, -1],
    [1000, 0],
    [4999, 1],
    [5000, 2],
    [99_000, 2],
  ])('at %i ms the index is %i', (atMs, index) => {
    expect(indexAtTime(items, atMs)).toBe(index);
  });
});
