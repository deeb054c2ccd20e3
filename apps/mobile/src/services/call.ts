import type { CallableName, RequestOf, ResponseOf } from '@showfinch/contracts';
import { httpsCallable } from 'firebase/functions';
import type { Backend } from './backend';
import { rethrow } from './firebase-errors';
import { refreshSession } from './session-service';

/** Calls a function by name. It throws only `AppError`. */
export async function call<Name extends CallableName>(
  backend: Backend,
  name: Name,
  request: RequestOf<Name>,
): Promise<ResponseOf<Name>> {
  // The SDK hides a failed refresh, and would make the call as if signed out.
  await refreshSession(backend);
  const callable = httpsCallable<RequestOf<Name>, ResponseOf<Name>>(backend.functions, name);
  const { data } = await callable(request).catch(rethrow);
  return data;
}
