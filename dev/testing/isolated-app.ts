import type { CallableName } from '@showfinch/contracts';
import { connectBackend, type Backend } from '@showfinch/mobile/src/services/backend';
import type { Live } from '@showfinch/mobile/src/services/live';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from '../addresses';
import { currentBackend } from '../backend/backend';
import { callOn, type IsolatedServer } from './server';

/** The app's backend for a user of an isolated server, whose callables run in this process. */
export async function connectApp(
  server: IsolatedServer,
  uid: string,
): Promise<Backend & { close(): Promise<void> }> {
  const callables = express()
    .post('/:project/:region/:name', express.json(), async ({ params, body }, response) => {
      response.json({
        result: await callOn(server, params.name as CallableName, body.data, { uid }),
      });
    })
    .listen(0, LOOPBACK);
  await once(callables, 'listening');

  const app = initializeApp({ projectId: server.projectId, apiKey: 'any' }, server.projectId);
  const backend = connectBackend(app, inMemoryPersistence);
  const mockUserToken = { sub: uid };
  connectFirestoreEmulator(backend.db, LOOPBACK, currentBackend().ports.firestore, {
    mockUserToken,
  });
  connectFunctionsEmulator(backend.functions, LOOPBACK, (callables.address() as AddressInfo).port);

  return {
    ...backend,
    async close() {
      callables.close();
      await deleteApp(app);
    },
  };
}

export function firstAnswer<Value>(live: Live<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const stop = live((value) => {
      stop();
      resolve(value);
    }, reject);
  });
}
