import { turnsOf } from '../turn-log';

const UPRIGHT = { facing: 'back', rotation: 0 } as const;

test('a turn counts from the moment it was made', () => {
  const turns = turnsOf(UPRIGHT, [{ atMs: 2000, rotation: 90 }], 5000);
  expect(turns).toEqual([{ atMs: 2000, degrees: 90 }]);
});

test('a wobble is not a turn', () => {
  const wobble = [
    { atMs: 2000, rotation: 90 },
    { atMs: 2600, rotation: 0 },
  ] as const;
  expect(turnsOf(UPRIGHT, wobble, 5000)).toEqual([]);
});

test('tilting the phone to reach Stop is not a turn', () => {
  expect(turnsOf(UPRIGHT, [{ atMs: 4500, rotation: 90 }], 5000)).toEqual([]);
});

test('turning back ends a turn', () => {
  const thereAndBack = [
    { atMs: 1000, rotation: 180 },
    { atMs: 3000, rotation: 0 },
  ] as const;
  expect(turnsOf(UPRIGHT, thereAndBack, 5000).map((turn) => turn.degrees)).toEqual([180, 0]);
});

test('a turn is measured from how the phone was held at Start', () => {
  const turns = turnsOf({ facing: 'back', rotation: 270 }, [{ atMs: 1000, rotation: 0 }], 5000);
  expect(turns[0]?.degrees).toBe(90);
});

test('the front camera needs the opposite turn', () => {
  const turns = turnsOf({ facing: 'front', rotation: 0 }, [{ atMs: 1000, rotation: 90 }], 5000);
  expect(turns[0]?.degrees).toBe(270);
});
