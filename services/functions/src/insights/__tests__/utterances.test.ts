import fc from 'fast-check';
import { Readable } from 'node:stream';
import { FRAME_MS } from '../speech/frames';
import { linesOf } from '../speech/lines';
import { utterancesOf } from '../speech/utterances';

/** Frames from lengths in milliseconds: of a voice, then a pause, then a voice, and so on. */
function sound(...lengthsMs) {
  return lengthsMs
    .flatMap((ms, index) => Array(Math.round(ms / FRAME_MS)).fill(index % 2 === 0))
    .map((hasVoice, at) => ({ startMs: at * FRAME_MS, hasVoice, decibels: hasVoice ? -20 : -60 }));
}

const utterancesIn = (frames) => Readable.from(utterancesOf(Readable.from(frames))).toArray();
const voiced = (frames) => frames.filter(({ hasVoice }) => hasVoice).map(({ startMs }) => startMs);

function forAnySound(check) {
  const lengths = fc.array(fc.integer({ min: 32, max: 20_000 }), { maxLength: 8 });
  const property = fc.asyncProperty(lengths, (lengthsMs) => check(sound(...lengthsMs)));
  return fc.assert(property, { seed: 6, numRuns: 40 });
}

describe('utterancesOf', () => {
  test('a short pause stays inside an utterance, and a long one ends it', async () => {
    expect(await utterancesIn(sound(1000, 1500, 1000, 2500, 1000))).toHaveLength(2);
  });

  test('long speech is cut in its pause', async () => {
    const [, second] = await utterancesIn(sound(4800, 384, 5000));

    expect(second[0].startMs).toBe(4992);
  });

  test('no utterance is longer than 8 s', () =>
    forAnySound(async (frames) =>
      (await utterancesIn(frames)).every(({ length }) => length * FRAME_MS <= 8000),
    ));

  test('every voiced frame is in exactly one utterance', () =>
    forAnySound(async (frames) => {
      expect(voiced((await utterancesIn(frames)).flat())).toEqual(voiced(frames));
    }));
});

describe('linesOf', () => {
  const textsOf = (heard) => linesOf(sound(4000, 320), heard).map(({ text }) => text);

  test('two sentences part in the pause between them', () => {
    expect(linesOf(sound(2560, 384, 1536), 'We ship today. It is tested.')).toEqual([
      { startMs: 0, endMs: 2752, text: 'We ship today.' },
      { startMs: 2752, endMs: 4480, text: 'It is tested.' },
    ]);
  });

  test('a long pause between two sentences belongs to neither', () => {
    const [first, second] = linesOf(sound(2000, 1900, 2000), 'We ship today. It is tested.');

    expect(second.startMs - first.endMs).toBeGreaterThan(1000);
  });

  test('an abbreviation ends no line', () => {
    expect(textsOf('Ask Dr. Lee about it.')).toEqual(['Ask Dr. Lee about it.']);
  });

  test('a phrase that the model got stuck on is given once', () => {
    expect(textsOf(`It is ${'sort of, '.repeat(12)}done.`)).toEqual(['It is sort of, done.']);
  });

  test('quotes and dashes that mark dialogue are left out', () => {
    expect(textsOf('"Is it -5 there?" -No, it is warm.')).toEqual([
      'Is it -5 there?',
      'No, it is warm.',
    ]);
  });

  test('punctuation alone is no line', () => {
    expect(textsOf('...')).toEqual([]);
  });
});
