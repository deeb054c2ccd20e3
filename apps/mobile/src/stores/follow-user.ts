import type { Unsubscribe } from '../ports/unsubscribe';
import type { Backend } from '../services/backend';
import { signOut } from '../services/session-service';
import { liveUser } from '../services/user-service';
import type { SessionStore } from './session-store';

/** Follows the signed-in user's document: a rename, or a deletion made here or on another device. */
export function followUser(
  session: SessionStore,
  backend: Backend,
  onDeleted: (uid: string) => Promise<void>,
): Unsubscribe {
  function listen(uid: string): Unsubscribe {
    return liveUser(backend, uid)(
      (user) => {
        if (user) session.getState().setUser(user);
        else void onDeleted(uid).finally(() => signOut(backend));
      },
      (error) => {
        if (error.code === 'notAllowed') void signOut(backend);
      },
    );
  }

  let stopListening: Unsubscribe | undefined;
  const stopWatchingSession = session.subscribe(({ user }, previous) => {
    if (user?.id === previous.user?.id) return;
    stopListening?.();
    stopListening = user ? listen(user.id) : undefined;
  });

  return () => {
    stopWatchingSession();
    stopListening?.();
  };
}
