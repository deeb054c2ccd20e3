import type { Range } from '@showfinch/contracts';
import { clamp } from '../../utils/clamp';
import { lengthOf } from './ranges';

export const SHORTEST_VIEW_MS = 4000;

const TICK_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800];
const NARROWEST_TICK = 56;

/** The stretch of the video that the timeline shows, and how wide it is drawn. */
export interface Viewport extends Range {
  width: number;
}

export function xOf(view: Viewport, ms: number): number {
  return ((ms - view.startMs) / lengthOf(view)) * view.width;
}

export function timeAt(view: Viewport, x: number): number {
  return Math.round(view.startMs + clamp(x / view.width, 0, 1) * lengthOf(view));
}

/** Where to draw a range, cut off at the timeline's ends. */
export function boxOf(view: Viewport, range: Range): { left: number; width: number } {
  const left = clamp(xOf(view, range.startMs), 0, view.width);
  return { left, width: clamp(xOf(view, range.endMs), 0, view.width) - left };
}

/** A view of this length around a moment, as nearly as the video allows. */
export function viewAround(centreMs: number, lengthMs: number, durationMs: number): Range {
  const spanMs = Math.min(Math.max(Math.round(lengthMs), SHORTEST_VIEW_MS), durationMs);
  const startMs = clamp(Math.round(centreMs - spanMs / 2), 0, durationMs - spanMs);
  return { startMs, endMs: startMs + spanMs };
}

export function shows(view: Range, ms: number): boolean {
  return ms >= view.startMs && ms <= view.endMs;
}

/** The starts of the steps of this length that reach into the view. */
export function stepsIn(view: Range, stepMs: number): number[] {
  const first = Math.floor(view.startMs / stepMs);
  return Array.from(
    { length: Math.ceil(view.endMs / stepMs) - first },
    (_, index) => (first + index) * stepMs,
  );
}

/** Round times for the ruler, far enough apart for their labels. */
export function ticksOf(view: Viewport): number[] {
  const leastMs = (NARROWEST_TICK / view.width) * lengthOf(view);
  const seconds = TICK_SECONDS.find((step) => step * 1000 >= leastMs) ?? 3600;
  return stepsIn(view, seconds * 1000);
}
