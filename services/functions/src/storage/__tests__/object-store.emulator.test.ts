import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { currentBackend } from '../../../../../dev/backend/backend';
import { s3StoreAt } from '../../../../../dev/backend/s3-url';
import { isolatedServer } from '../../../../../dev/testing/server';
import { waitFor } from '../../../../../dev/testing/wait-for';
import { removeUnder } from '../object-store';

const { TEST_S3_URL } = process.env;
const stores = [
  { name: 'the disk store', store: isolatedServer().objects },
  ...(TEST_S3_URL ? [{ name: 'the S3 store', store: s3StoreAt(TEST_S3_URL) }] : []),
];

describe.each(stores)('$name', ({ store }) => {
  let prefix;
  let key;

  beforeEach(() => {
    prefix = `contract/${randomUUID()}/`;
    key = `${prefix}object`;
  });
  afterEach(() => removeUnder(store, prefix));

  const send = (url, body) => fetch(url, { method: 'PUT', body: Buffer.from(body) });
  const contentOf = async (stored) => text(await store.read(stored));
  const keysUnder = async (start) => (await store.list(start)).map((found) => found.key);

  async function put(toKey, content, contentType = 'video/mp4') {
    const path = join(currentBackend().folder, randomUUID());
    await writeFile(path, content);
    await store.putFile(toKey, path, contentType);
  }

  test('a signed PUT stores its body', async () => {
    await send(await store.signPut(key, 5, 60), 'hello');

    expect(await contentOf(key)).toBe('hello');
  });

  test('a signed PUT takes the content type that a phone adds by itself', async () => {
    const headers = { 'Content-Type': 'application/octet-stream' };

    await fetch(await store.signPut(key, 5, 60), { method: 'PUT', body: 'hello', headers });

    expect(await contentOf(key)).toBe('hello');
  });

  test('a repeated PUT replaces the earlier one', async () => {
    const url = await store.signPut(key, 5, 60);
    await send(url, 'first');

    await send(url, 'again');

    expect(await contentOf(key)).toBe('again');
  });

  test('a PUT of another size than was signed stores nothing', async () => {
    const response = await send(await store.signPut(key, 5, 60), 'far too long');

    expect(response.status).toBe(403);
    expect(await keysUnder(prefix)).toEqual([]);
  });

  test('a URL for reading takes no PUT', async () => {
    expect((await send(await store.signGet(key, 60), 'hello')).status).toBe(403);
  });

  test('a signed GET serves the file with its type', async () => {
    await put(key, 'WEBVTT', 'text/vtt; charset=utf-8');

    const response = await fetch(await store.signGet(key, 60.5));

    expect(response.headers.get('Content-Type')).toBe('text/vtt; charset=utf-8');
    expect(await response.text()).toBe('WEBVTT');
  });

  test('a signed GET serves a range', async () => {
    await put(key, '0123456789');

    const response = await fetch(await store.signGet(key, 60), { headers: { Range: 'bytes=2-4' } });

    expect(response.headers.get('Content-Range')).toBe('bytes 2-4/10');
    expect(await response.text()).toBe('234');
  });

  test('a page on another origin may read a signed URL', async () => {
    await put(key, 'WEBVTT');
    const Origin = 'https://videos.example.test';

    const response = await fetch(await store.signGet(key, 60), { headers: { Origin } });

    expect(['*', Origin]).toContain(response.headers.get('Access-Control-Allow-Origin'));
  });

  test('an object is not served without a signature', async () => {
    await put(key, 'private');
    const [bareUrl] = (await store.signGet(key, 60)).split('?');

    expect((await fetch(bareUrl)).status).toBe(403);
  });

  test("one object's signature does not open another", async () => {
    await put(`${prefix}master`, 'private');
    const url = await store.signGet(key, 60);

    expect((await fetch(url.replace(key, `${prefix}master`))).status).toBe(403);
  });

  test('a URL is refused once its time is up', async () => {
    await put(key, 'brief');
    const url = await store.signGet(key, 1);

    await waitFor(async () => !(await fetch(url)).ok, { timeoutMs: 10_000 });

    expect((await fetch(url)).status).toBe(403);
  });

  test("a removed object's URL finds nothing", async () => {
    await put(key, 'gone');
    const url = await store.signGet(key, 60);

    await store.remove([key, `${prefix}never-there`]);

    expect((await fetch(url)).status).toBe(404);
  });

  test('reading a missing object fails, and not as an outage', async () => {
    await expect(store.read(key)).rejects.not.toHaveProperty('details');
  });

  test('a copy outlives its source, with the same type', async () => {
    const source = `${prefix}a name+with ödd%characters`;
    await put(source, 'picture', 'image/jpeg');

    await store.copy(source, key);
    await store.remove([source]);

    const response = await fetch(await store.signGet(key, 60));
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe('picture');
  });

  test('a listing holds what is under the prefix, with sizes and times', async () => {
    await put(`${prefix}parts/1`, 'one');
    await put(`${prefix}other`, 'other');

    const [found, ...others] = await store.list(`${prefix}parts/`);

    expect(others).toEqual([]);
    expect(found).toMatchObject({ key: `${prefix}parts/1`, bytes: 3 });
    expect(Date.now() - found.modifiedAt.getTime()).toBeLessThan(60_000);
  });

  test('more objects than one page holds are listed in order and all removed', async () => {
    const keys = Array.from({ length: 1010 }, (_, index) => `${prefix}${1000 + index}`);
    for (let start = 0; start < keys.length; start += 10) {
      const some = keys.slice(start, start + 10);
      await Promise.all(some.map(async (each) => send(await store.signPut(each, 1, 60), 'x')));
    }
    expect(await keysUnder(prefix)).toEqual(keys);

    await removeUnder(store, prefix);

    expect(await keysUnder(prefix)).toEqual([]);
  });
});
