import { inboxOf } from '@showfinch/functions/src/core/collections';
import { Timestamp } from 'firebase-admin/firestore';
import { videoNews } from '../../../../../dev/testing/activity';
import { recordingFields } from '../../../../../dev/testing/builders';
import { connectApp, firstAnswer } from '../../../../../dev/testing/isolated-app';
import { isolatedServer } from '../../../../../dev/testing/server';
import { aUser } from '../../../../../dev/testing/users';
import { waitFor } from '../../../../../dev/testing/wait-for';
import { liveInbox } from '../../services/inbox-service';
import { createPushGateway } from '../push-gateway';

const server = isolatedServer();
let backend;
let unregister;
let clock = 0;

afterEach(() => {
  unregister();
  return backend.close();
});

function deliver(user, itemId) {
  const recording = recordingFields(server, user, { createdAt: Timestamp.fromMillis(++clock) });
  return inboxOf(server.db, user.uid).doc(itemId).set(videoNews(recording.id, recording));
}

/** A registered gateway whose user already has ten items, and the ids of its messages so far. */
async function aGateway() {
  const user = await aUser(server);
  await Promise.all(Array.from({ length: 10 }, (_, index) => deliver(user, `old-${index}`)));
  backend = await connectApp(server, user.uid);
  const gateway = createPushGateway(backend);
  const messages = [];
  gateway.onMessage(({ id }) => messages.push(id));
  unregister = gateway.register(user.uid);
  await firstAnswer(liveInbox(backend, user.uid, 1));
  return { user, messages };
}

test('only an item that arrives after registering is a message', async () => {
  const { user, messages } = await aGateway();

  await deliver(user, 'new');

  await waitFor(() => messages.includes('new'));
  expect(messages).toEqual(['new']);
});

test('withdrawing an item does not make an older one a message', async () => {
  const { user, messages } = await aGateway();

  await inboxOf(server.db, user.uid).doc('old-9').delete();
  await deliver(user, 'new');

  await waitFor(() => messages.includes('new'));
  expect(messages).toEqual(['new']);
});

test('an item that the server renews is a message again', async () => {
  const { user, messages } = await aGateway();

  await deliver(user, 'old-9');

  expect(await waitFor(() => messages[0])).toBe('old-9');
});
