import type { Turn } from '@showfinch/contracts';
import type { Facing, Rotation } from '../ports/camera';

/** A rotation that is held for less is a wobble. */
const STEADY_MS = 1000;

export interface Reading {
  atMs: number;
  rotation: Rotation;
}

interface Start {
  facing: Facing;
  rotation: Rotation;
}

/** The turns that make a camera's picture upright, from how the phone was held up to `endMs`. */
export function turnsOf(start: Start, readings: readonly Reading[], endMs: number): Turn[] {
  const turns: Turn[] = [];
  readings.forEach(({ atMs, rotation }, index) => {
    const heldMs = (readings[index + 1]?.atMs ?? endMs) - atMs;
    const degrees = correctionFor(start, rotation);
    const isChange = degrees !== (turns.at(-1)?.degrees ?? 0);
    if (isChange && heldMs >= STEADY_MS) turns.push({ atMs, degrees });
  });
  return turns;
}

function correctionFor(start: Start, rotation: Rotation): Turn['degrees'] {
  // The front camera looks the other way, so it sees the same turn backwards.
  const direction = start.facing === 'back' ? 1 : -1;
  return ((360 + direction * (rotation - start.rotation)) % 360) as Turn['degrees'];
}
