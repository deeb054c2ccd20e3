import { batched } from '../batch';

function anUpperCaser(maxSize: number) {
  const requests: string[][] = [];
  const ask = batched(maxSize, async (keys) => {
    requests.push(keys);
    return Object.fromEntries(keys.map((key) => [key, key.toUpperCase()]));
  });
  return { ask, requests };
}

test('each key gets its own value', async () => {
  const { ask } = anUpperCaser(2);

  expect(await Promise.all(['a', 'b', 'c'].map(ask))).toEqual(['A', 'B', 'C']);
});

test('keys asked for together share requests up to the largest size', async () => {
  const { ask, requests } = anUpperCaser(2);

  await Promise.all(['a', 'b', 'c'].map(ask));

  expect(requests).toEqual([['a', 'b'], ['c']]);
});

test('a key asked for later starts a new request', async () => {
  const { ask, requests } = anUpperCaser(2);

  await ask('a');
  await ask('b');

  expect(requests).toEqual([['a'], ['b']]);
});
