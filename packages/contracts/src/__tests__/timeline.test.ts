import fc from 'fast-check';
import {
  formatClock,
  formatDuration,
  frameAt,
  timeOfFrame,
  toMasterTime,
  totalLength,
  toVersionTime,
} from '../timeline';
import { range, ranges, SEEDED } from './ranges';

const WITHOUT_10_TO_20 = [range(0, 10_000), range(20_000, 60_000)];
const kept = ranges(200);
const moment = fc.nat(200);

test('after cutting 10 to 20 s, a comment at 0:42 shows at 0:32', () => {
  expect(toVersionTime(WITHOUT_10_TO_20, 42_000)).toBe(32_000);
});

test('a moment that was cut shows at the cut', () => {
  expect(toVersionTime(WITHOUT_10_TO_20, 15_000)).toBe(10_000);
});

test("an unedited version has the master's times", () => {
  expect([toVersionTime(null, 42_000), toMasterTime(null, 42_000)]).toEqual([42_000, 42_000]);
});

test('any moment of a version maps to the master and back', () => {
  const property = fc.property(kept, moment, (keptRanges, ms) => {
    const versionMs = ms % (totalLength(keptRanges) + 1);
    expect(toVersionTime(keptRanges, toMasterTime(keptRanges, versionMs))).toBe(versionMs);
  });
  fc.assert(property, SEEDED);
});

test('any kept moment of the master maps to the version and back', () => {
  const property = fc.property(kept, moment, (keptRanges, ms) => {
    fc.pre(keptRanges.some(({ startMs, endMs }) => startMs <= ms && ms < endMs));
    expect(toMasterTime(keptRanges, toVersionTime(keptRanges, ms))).toBe(ms);
  });
  fc.assert(property, SEEDED);
});

test('no edit changes the order of two moments', () => {
  const property = fc.property(kept, moment, moment, (keptRanges, ms, later) => {
    expect(toVersionTime(keptRanges, ms)).toBeLessThanOrEqual(
      toVersionTime(keptRanges, ms + later),
    );
  });
  fc.assert(property, SEEDED);
});

test('a frame survives being stored in whole milliseconds', () => {
  const property = fc.property(fc.nat(250_000), (frame) => {
    expect(frameAt(timeOfFrame(frame))).toBe(frame);
  });
  fc.assert(property, SEEDED);
});

test.each([
  [42_999, '0:42'],
  [725_000, '12:05'],
  [3_723_000, '1:02:03'],
])('the clock shows %d ms as %s', (ms, shown) => {
  expect(formatClock(ms)).toBe(shown);
});

test('a very short video is shown as one second long', () => {
  expect(formatDuration(100)).toBe('0:01');
});
