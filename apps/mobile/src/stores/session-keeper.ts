import type { CorePorts } from '../ports/ports';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from '../services/backend';
import { onSignedOut, signOut } from '../services/session-service';
import { liveUser } from '../services/user-service';
import type { SessionState, SessionStore } from './session-store';

const SESSION_KEY = 'session';
const INSTALLED_KEY = 'installed';

type SavedSession = Pick<SessionState, 'user' | 'place'>;

/**
 * Keeps the session store in step with the keychain, Firebase Auth and the user's document. Auth
 * asks the server before it names its user, so the app opens on the keychain's word instead.
 */
export function keepSession(
  session: SessionStore,
  backend: Backend,
  ports: CorePorts,
): Unsubscribe {
  let stopFollowingUser: Unsubscribe | undefined;
  const stopSaving = session.subscribe(({ user, place }, previous) => {
    void save(ports, { user, place });
    if (user?.id === previous.user?.id) return;
    stopFollowingUser?.();
    stopFollowingUser = user ? followUser(session, backend, user.id) : undefined;
  });

  const watchingAuth = restore(backend, ports).then((saved) => {
    session.setState({ ...saved, isRestored: true });
    return onSignedOut(backend, session.getState().clear);
  });

  return () => {
    stopSaving();
    stopFollowingUser?.();
    void watchingAuth.then((stop) => stop());
  };
}

function save({ keychain }: CorePorts, saved: SavedSession): Promise<void> {
  return saved.user
    ? keychain.setItem(SESSION_KEY, JSON.stringify(saved))
    : keychain.removeItem(SESSION_KEY);
}

async function restore(backend: Backend, ports: CorePorts): Promise<SavedSession | null> {
  // iOS keeps keychain items after an app is removed. A new install starts signed out all the same.
  if (!(await ports.storage.getItem(INSTALLED_KEY))) {
    await signOut(backend);
    await ports.storage.setItem(INSTALLED_KEY, 'true');
    return null;
  }
  const text = await ports.keychain.getItem(SESSION_KEY);
  return text === null ? null : (JSON.parse(text) as SavedSession);
}

/** Follows a rename, and signs out when the account is deleted. */
function followUser(session: SessionStore, backend: Backend, uid: string): Unsubscribe {
  return liveUser(backend, uid)(
    (user) => (user ? session.getState().setUser(user) : void signOut(backend)),
    (error) => {
      if (error.code === 'notAllowed') void signOut(backend);
    },
  );
}
