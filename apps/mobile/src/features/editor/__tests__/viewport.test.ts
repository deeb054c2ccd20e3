import fc from 'fast-check';
import { SHORTEST_VIEW_MS, shows, ticksOf, timeAt, viewAround, xOf } from '../viewport';

const HALF_HOUR = 1_800_000;
const SMALL_PHONE = 240;

const moment = fc.integer({ min: 0, max: HALF_HOUR });
const aView = (centreMs: number, lengthMs: number) => ({
  ...viewAround(centreMs, lengthMs, HALF_HOUR),
  width: SMALL_PHONE,
});
const always = (check: (centreMs: number, lengthMs: number) => void) =>
  fc.assert(fc.property(moment, moment, check), { seed: 7 });

test('a view around a moment shows that moment', () => {
  always((centreMs, lengthMs) => expect(shows(aView(centreMs, lengthMs), centreMs)).toBe(true));
});

test('a view never reaches outside the video', () => {
  always((centreMs, lengthMs) => {
    const { startMs, endMs } = aView(centreMs, 2 * lengthMs);
    expect(startMs).toBeGreaterThanOrEqual(0);
    expect(endMs).toBeLessThanOrEqual(HALF_HOUR);
  });
});

test('a moment is found again where it is drawn', () => {
  always((centreMs, lengthMs) => {
    const view = aView(centreMs, lengthMs);
    expect(timeAt(view, xOf(view, centreMs))).toBe(centreMs);
  });
});

test('the ruler has a handful of times at any zoom', () => {
  always((centreMs, lengthMs) => {
    const { length } = ticksOf(aView(centreMs, lengthMs));
    expect(length).toBeGreaterThanOrEqual(2);
    expect(length).toBeLessThanOrEqual(6);
  });
});

test('at full zoom on half an hour, a point of the screen is less than a frame', () => {
  const view = aView(900_000, SHORTEST_VIEW_MS);

  expect(timeAt(view, 1) - timeAt(view, 0)).toBeLessThan(1000 / 30);
});
