import { refusalOf } from '../../../../../dev/testing/api';
import { isolatedServer } from '../../../../../dev/testing/server';
import { refund, spend } from '../rate-limit';

const TWICE_A_MINUTE = { name: 'sample', uses: 2, windowSeconds: 60 };
const { db } = isolatedServer();

test('uses made at the same time do not pass the limit together', async () => {
  const uses = [1, 2, 3].map(() => refusalOf(spend(db, TWICE_A_MINUTE, 'at once')));

  expect((await Promise.all(uses)).filter(Boolean)).toEqual(['tooManyRequests']);
});

test("one subject's uses do not count against another", async () => {
  await spend(db, TWICE_A_MINUTE, 'one', 2);

  expect(await refusalOf(spend(db, TWICE_A_MINUTE, 'another'))).toBeNull();
});

test('the allowance is whole again once its window has passed', async () => {
  await spend(db, { ...TWICE_A_MINUTE, windowSeconds: 0 }, 'later', 2);

  expect(await refusalOf(spend(db, TWICE_A_MINUTE, 'later', 2))).toBeNull();
});

test('a refund never raises the allowance above its limit', async () => {
  await refund(db, TWICE_A_MINUTE, 'refunded');

  expect(await refusalOf(spend(db, TWICE_A_MINUTE, 'refunded', 3))).toBe('tooManyRequests');
});
