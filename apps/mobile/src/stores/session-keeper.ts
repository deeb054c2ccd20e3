import type { CorePorts } from '../ports/ports';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from '../services/backend';
import { onSignedOut, signOut } from '../services/session-service';
import type { SessionState, SessionStore } from './session-store';

const SESSION_KEY = 'session';
const INSTALLED_KEY = 'installed';

type SavedSession = Pick<SessionState, 'user' | 'place'>;

/**
 * Keeps the session store in step with the keychain and Firebase Auth. Auth asks the server before
 * it names its user, so the app opens on the keychain's word instead.
 */
export function keepSession(
  session: SessionStore,
  backend: Backend,
  ports: CorePorts,
): Unsubscribe {
  const stopSaving = session.subscribe(({ user, place }, previous) => {
    if (user === previous.user && place === previous.place) return;
    // A keychain that fails costs a sign-in at the next launch, and nothing now.
    save(ports, { user, place }).catch(() => undefined);
  });
  const restoring = restore(backend, ports).catch(() => null);
  const watchingAuth = restoring.then((saved) => {
    session.setState({ ...saved, isRestored: true });
    return onSignedOut(backend, session.getState().clear);
  });

  return () => {
    stopSaving();
    void watchingAuth.then((stop) => stop());
  };
}

function save({ keychain }: CorePorts, saved: SavedSession): Promise<void> {
  return saved.user
    ? keychain.setItem(SESSION_KEY, JSON.stringify(saved))
    : keychain.removeItem(SESSION_KEY);
}

async function restore(backend: Backend, ports: CorePorts): Promise<SavedSession | null> {
  // The keychain comes first: it waits for the phone's first unlock, and storage would fail.
  const text = await ports.keychain.getItem(SESSION_KEY);
  if (await ports.storage.getItem(INSTALLED_KEY)) {
    return text === null ? null : (JSON.parse(text) as SavedSession);
  }

  // iOS keeps keychain items after an app is removed. A new install starts signed out all the same.
  await signOut(backend);
  await ports.keychain.removeItem(SESSION_KEY);
  await ports.storage.setItem(INSTALLED_KEY, 'true');
  return null;
}
