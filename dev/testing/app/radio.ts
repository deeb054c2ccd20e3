import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { LOOPBACK, type Addresses } from '../../addresses';
import type { FakeNetwork } from '../../stand-ins/core';

const QUIET_MS = 6000;

export interface Radio {
  /** Where the phone finds the backend. */
  addresses: Addresses;
  /** Called whenever the connection to Firestore has carried nothing for some seconds. */
  onFirestoreQuiet(listener: () => void): void;
  /** From now on the phone seems online, and no request gets a reply. */
  stall(): void;
  isStalled(): boolean;
  close(): void;
}

/** One phone's own way to the emulators, which really is cut while it is offline. */
export async function openRadio(backend: Addresses, network: FakeNetwork): Promise<Radio> {
  const relays: Server[] = [];
  const sockets = new Set<Socket>();
  const emulatorEnds: Socket[] = [];
  let isStalled = false;
  let quietListener: (() => void) | undefined;
  const cut = (): void => sockets.forEach((socket) => socket.destroy());
  network.watch((isOnline) => isOnline || cut());

  async function relayTo(port: number): Promise<number> {
    const relay = createServer((socket) => {
      if (!network.isOnline) return socket.resetAndDestroy();
      sockets.add(socket.on('error', () => sockets.delete(socket)));
      if (isStalled) return socket;
      if (port === backend.ports.firestore) {
        socket.setTimeout(QUIET_MS).on('timeout', () => quietListener?.());
      }
      // As with a real network, the far end is not told of a cut. Told, the Firestore emulator
      // would fail a write that arrives at the same moment.
      const emulatorEnd = connect(port, backend.host).on('error', () => socket.destroy());
      emulatorEnds.push(emulatorEnd);
      return socket.pipe(emulatorEnd).pipe(socket);
    });
    relays.push(relay);
    await once(relay.listen(0, LOOPBACK), 'listening');
    return (relay.address() as AddressInfo).port;
  }

  const { auth, firestore, functions } = backend.ports;
  const ports = {
    ...backend.ports,
    auth: await relayTo(auth),
    firestore: await relayTo(firestore),
    functions: await relayTo(functions),
  };
  return {
    addresses: { host: LOOPBACK, ports },
    onFirestoreQuiet: (listener) => (quietListener = listener),
    isStalled: () => isStalled,
    stall() {
      isStalled = true;
      cut();
    },
    close() {
      cut();
      emulatorEnds.forEach((socket) => socket.destroy());
      relays.forEach((relay) => relay.close());
    },
  };
}
