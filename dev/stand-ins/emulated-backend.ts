import { connectBackend, type Backend } from '@showfinch/mobile/src/services/backend';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { originOf, PROJECT_ID, type Addresses } from '../addresses';

/** The app's backend, pointed at the emulators. Two apps in one process need two names. */
export function connectEmulators(
  addresses: Addresses,
  persistence: Persistence,
  appName?: string,
): Backend {
  const { host, ports } = addresses;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'any' }, appName);
  const backend = connectBackend(app, persistence);
  connectAuthEmulator(backend.auth, originOf(addresses, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
