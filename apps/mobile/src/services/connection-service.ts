import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Backend } from './backend';
import { refreshSession } from './session-service';

/** Firestore can't see a phone's network, and by itself may wait a minute before it reconnects. */
export async function followNetwork(backend: Backend, isOnline: boolean): Promise<void> {
  if (!isOnline) return disableNetwork(backend.db);
  await enableNetwork(backend.db);
  // A refused refresh signs out. Any other failure is met again by the next request.
  await refreshSession(backend).catch(() => undefined);
}
