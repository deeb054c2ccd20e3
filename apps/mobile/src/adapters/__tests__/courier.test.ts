import { setImmediate as settle } from 'node:timers/promises';
import { createCourier } from '../courier';
import { aBackgroundSession } from './background-session';

function aShipment({ sizes = [10, 20, 30], unsentParts } = {}) {
  const parts = sizes.map((bytes, index) => ({ number: index + 1, bytes, sha256: 'ab' }));
  return {
    recordingId: 'take',
    filePath: '/takes/take.mov',
    completion: { uploadId: 'secret', parts },
    unsentParts: unsentParts ?? parts.map((part) => part.number),
  };
}

let session;
let signParts;

async function startCarrying(shipment = aShipment()) {
  const courier = createCourier(session, 'https://functions.invalid');
  const named = [];
  const carried = courier.carry(shipment, (number) => named.push(number)).then(() => named);
  await settle();
  return { courier, named, carried };
}

const numbersOf = (order) => order.parts.map((part) => part.number);

beforeEach(() => {
  session = aBackgroundSession();
  signParts = jest.spyOn(global, 'fetch').mockImplementation(async (_url, { body }) => {
    const urls = JSON.parse(body).data.parts.map((part) => `url-${part.number}`);
    return { ok: true, json: async () => ({ result: { urls } }) };
  });
});

afterEach(() => jest.restoreAllMocks());

test('only unsent parts are handed over, each with its place in the file', async () => {
  await startCarrying(aShipment({ unsentParts: [1, 3] }));

  expect(session.orders[0].parts).toEqual([
    { number: 1, offset: 0, bytes: 10, url: 'url-1' },
    { number: 3, offset: 30, bytes: 30, url: 'url-3' },
  ]);
});

test('250 parts are signed a hundred at a time', async () => {
  await startCarrying(aShipment({ sizes: Array(250).fill(1) }));

  const batches = signParts.mock.calls.map(([, { body }]) => JSON.parse(body).data.parts.length);
  expect(batches).toEqual([100, 100, 50]);
  expect(session.orders[0].parts.at(-1)).toMatchObject({ number: 250, url: 'url-250' });
});

test('each stored part is named once, while others are still underway', async () => {
  const { named } = await startCarrying();

  session.store(2);
  await settle();
  session.store(1);
  await settle();

  expect(named).toEqual([2, 1]);
});

test('a part that fails is left to the queue', async () => {
  const { carried } = await startCarrying();

  session.store(1, 3);
  session.fail(2);

  expect(await carried).toEqual([1, 3]);
  expect(session.orders).toHaveLength(1);
});

test('a refusal to sign leaves the whole shipment to the queue', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  signParts.mockResolvedValue({ ok: false, status: 404 });

  const { carried } = await startCarrying();

  expect(await carried).toEqual([]);
  expect(session.orders).toEqual([]);
});

test('after a relaunch, parts still underway are not handed over again', async () => {
  await startCarrying();
  session.endApp();
  session.store(1);

  const { carried } = await startCarrying();
  session.store(2, 3);

  expect(await carried).toEqual([1, 2, 3]);
  expect(session.orders).toHaveLength(1);
});

test('after a force-quit, only the parts that it cancelled are handed over again', async () => {
  await startCarrying();
  session.endApp();
  session.store(1);
  session.fail(2, 3);

  await startCarrying();

  expect(numbersOf(session.orders[1])).toEqual([2, 3]);
});

test('a shipment cancelled after a relaunch is not handed over again', async () => {
  await startCarrying();
  session.endApp();
  const { courier, carried } = await startCarrying();

  await courier.cancel('take');

  expect(await carried).toEqual([]);
  expect(session.orders).toHaveLength(1);
});

test('a shipment cancelled while it is being signed never reaches the system', async () => {
  let answer;
  signParts.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const { courier, carried } = await startCarrying(aShipment({ sizes: [10] }));

  await courier.cancel('take');
  answer(Response.json({ result: { urls: ['url-1'] } }));
  await carried;

  expect(session.orders).toEqual([]);
});
