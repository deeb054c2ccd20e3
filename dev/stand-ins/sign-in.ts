import { signInWithToken } from '@showfinch/mobile/src/services/sign-in-service';
import type { Runtime } from '@showfinch/mobile/src/stores/runtime';

/** Signs in as a right code would, without the mail. */
export async function signInDirectly({ backend, session }: Runtime, token: string): Promise<void> {
  if (!session.getState().isRestored) await new Promise((resolve) => session.subscribe(resolve));
  session.getState().setUser(await signInWithToken(backend, token));
}
