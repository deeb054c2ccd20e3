import { afterEach } from '@jest/globals';
import { keychainPersistence } from '@showfinch/mobile/src/adapters/keychain-persistence';
import { App } from '@showfinch/mobile/src/App';
import { createRuntime, type Runtime } from '@showfinch/mobile/src/stores/runtime';
import { act, within } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type Firestore,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { Dimensions } from 'react-native';
import { currentBackend } from '../../backend/backend';
import { connectEmulators } from '../../stand-ins/emulated-backend';
import { signInDirectly } from '../../stand-ins/sign-in';
import type { TestUser } from '../users';
import { showOnPhone } from './desk';
import { Hands, type Queries } from './hands';
import { openRadio, type Radio } from './radio';
import { createStandIns, type StandIns } from './stand-ins';

/** A phone with Showfinch on it. Its ports, and what they store, outlast a relaunch. */
export class Phone extends Hands {
  private readonly name = randomUUID();
  private app: { runtime: Runtime; view: Queries } | null = null;

  constructor(
    readonly ports: StandIns,
    readonly radio: Radio,
  ) {
    super();
    radio.onFirestoreQuiet(() => this.restartListeners());
  }

  get view(): Queries {
    return this.running().view;
  }

  get runtime(): Runtime {
    return this.running().runtime;
  }

  launch(): void {
    const persistence = keychainPersistence(this.ports.keychain);
    const backend = connectEmulators(this.radio.addresses, persistence, this.name);
    const runtime = createRuntime(backend, this.ports);
    this.app = { runtime, view: within(showOnPhone(this.name, <App runtime={runtime} />)) };
  }

  /** Ends the app without warning, as the system or a crash does. */
  async kill(): Promise<void> {
    if (!this.app) return;
    const { runtime } = this.app;
    this.app = null;
    this.ports.camera.crash();
    this.ports.screenRecorder.crash();
    showOnPhone(this.name, null);
    runtime.stop();
    if (!this.radio.isStalled()) await listenersHaveEnded(runtime.backend.db);
    await deleteApp(runtime.backend.auth.app);
  }

  async relaunch(): Promise<void> {
    await this.kill();
    this.launch();
  }

  async signIn({ customToken }: TestUser): Promise<void> {
    await signInDirectly(this.runtime, customToken);
  }

  /** Ages the saved ID token, as an hour with the app closed does. */
  expireIdToken(): void {
    const { items } = this.ports.keychain;
    for (const [key, saved] of Object.entries(items)) {
      items[key] = saved.replace(/"expirationTime":\d+/, '"expirationTime":1');
    }
  }

  async switchOff(): Promise<void> {
    await this.kill();
    this.radio.close();
  }

  /**
   * The emulator can garble a listen stream when a write meets a listener that is just starting. The
   * SDK then hears nothing for a minute or more, so a quiet stream is opened afresh.
   */
  private restartListeners(): void {
    if (!this.app) return;
    const { db } = this.app.runtime.backend;
    void disableNetwork(db);
    void enableNetwork(db);
  }

  private running(): { runtime: Runtime; view: Queries } {
    if (!this.app) throw new Error('The app is not running on this phone');
    return this.app;
  }
}

/**
 * The emulator fails a write that it tries to tell a vanished listener of. Any read goes down the
 * listeners' own stream, so once it is answered, the emulator has heard that they ended.
 */
async function listenersHaveEnded(db: Firestore): Promise<void> {
  await getDocFromServer(doc(db, 'recordings/none')).catch(() => undefined);
}

/** Turns or unfolds the window, which all phones of a test share. */
export function resizeWindow(width: number, height: number): void {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

const phones: Phone[] = [];

afterEach(async () => {
  await Promise.all(phones.splice(0).map((phone) => phone.switchOff()));
});

/** A fresh install, launched, and signed in if a user is given. It lasts until the test ends. */
export async function aPhone(user?: TestUser): Promise<Phone> {
  const ports = createStandIns();
  const phone = new Phone(ports, await openRadio(currentBackend(), ports.network));
  phones.push(phone);
  resizeWindow(390, 844);
  phone.launch();
  if (user) await phone.signIn(user);
  return phone;
}
