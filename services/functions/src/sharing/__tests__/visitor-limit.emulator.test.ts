import { randomUUID } from 'node:crypto';
import { refusalOf } from '../../../../../dev/testing/api';
import { isolatedServer } from '../../../../../dev/testing/server';
import { ALLOWANCES_PER_GATEWAY, withinVisitorLimit } from '../visitor-limit';

const TWO_A_MINUTE = { name: 'sample', uses: 2, windowSeconds: 60 };
const GATEWAY_USES = TWO_A_MINUTE.uses * ALLOWANCES_PER_GATEWAY;
const { db } = isolatedServer();
let recordingId;

beforeEach(() => {
  recordingId = randomUUID();
});

function bring(value, { address = 'home', gateway = 'hosting', limit = TWO_A_MINUTE } = {}) {
  const visitor = { caller: null, address, gateway };
  return refusalOf(withinVisitorLimit(db, limit, recordingId, visitor, () => value));
}

const atOnce = (length, act) => Promise.all(Array.from({ length }, (_, n) => act(String(n))));

test('a value that is brought again is free', async () => {
  expect(await atOnce(5, () => bring('same'))).toEqual(Array(5).fill(null));
});

test('a burst of different values does not outrun the limit', async () => {
  const refusals = await atOnce(10, bring);

  expect(refusals.filter((refusal) => !refusal).length).toBeLessThanOrEqual(TWO_A_MINUTE.uses);
});

test('past the limit an earlier value is refused too, so the answer gives nothing away', async () => {
  await bring('right');
  await atOnce(TWO_A_MINUTE.uses, bring);

  expect(await bring('right')).toBe('tooManyRequests');
});

test("one visitor's burst does not shut out the others at their gateway", async () => {
  await atOnce(GATEWAY_USES + 1, bring);

  expect(await bring('right', { address: 'elsewhere' })).toBeNull();
});

test("a visitor has one allowance, whichever of Hosting's addresses they come through", async () => {
  await atOnce(TWO_A_MINUTE.uses, (value) => bring(value, { gateway: value }));

  expect(await bring('one more')).toBe('tooManyRequests');
});

test('someone who poses as many visitors is held by the limit of their gateway', async () => {
  await atOnce(GATEWAY_USES, (value) => bring(value, { address: value }));

  expect(await bring('one more', { address: 'new' })).toBe('tooManyRequests');
});

test('the allowance is whole again once its window has passed', async () => {
  await bring('earlier', { limit: { ...TWO_A_MINUTE, windowSeconds: 0 } });

  expect(await atOnce(TWO_A_MINUTE.uses, bring)).toEqual([null, null]);
});
