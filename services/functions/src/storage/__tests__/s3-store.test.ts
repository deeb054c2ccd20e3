import { createServer } from 'node:http';
import { freePort } from '../../../../../dev/backend/ports';
import { s3StoreAt } from '../../../../../dev/backend/s3-url';
import { refusalOf } from '../../../../../dev/testing/api';

const REQUESTS = Object.entries({
  read: (store) => store.read('key'),
  putFile: (store) => store.putFile('key', __filename, 'text/plain'),
  copy: (store) => store.copy('key', 'other'),
  list: (store) => store.list('prefix/'),
  remove: (store) => store.remove(['key']),
});

const servers = [];
afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

const storeOnPort = (port) => s3StoreAt(`http://key:secret@127.0.0.1:${port}/bucket`);

async function storeThatAnswers(status, xml) {
  const server = createServer((_request, response) => response.writeHead(status).end(xml));
  servers.push(server);
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return storeOnPort(server.address().port);
}

test.each(REQUESTS)('%s is refused as an outage while the server is down', async (_, ask) => {
  const store = storeOnPort(await freePort());

  expect(await refusalOf(ask(store))).toBe('storeUnavailable');
});

test.each(REQUESTS)('%s is refused as an outage while the server fails', async (_, ask) => {
  const store = await storeThatAnswers(500, '<Error><Code>InternalError</Code></Error>');

  expect(await refusalOf(ask(store))).toBe('storeUnavailable');
});

test('a batch that leaves a key behind does not count as removed', async () => {
  const leftBehind = '<DeleteResult><Error><Key>key</Key><Code>Busy</Code></Error></DeleteResult>';
  const store = await storeThatAnswers(200, leftBehind);

  expect(await refusalOf(store.remove(['key']))).toBe('storeUnavailable');
});

test('a URL is signed without asking the server', async () => {
  const store = storeOnPort(await freePort());

  expect(await store.signGet('key', 60)).toContain('/bucket/key?');
});
