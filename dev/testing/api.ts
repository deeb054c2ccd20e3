import type {
  CallableName,
  RefusalCode,
  RefusalDetails,
  RequestOf,
  ResponseOf,
} from '@showfinch/contracts';
import { functionPath, originOf } from '../addresses';
import { currentBackend } from '../backend/backend';

/** A refusal as a client gets it. Like a handler's own `Refusal`, it has `details.code`. */
class Refused extends Error {
  constructor(
    message: string,
    readonly details: RefusalDetails,
  ) {
    super(message);
  }
}

interface Answer<Result> {
  result: Result;
  error?: { message: string; details?: RefusalDetails };
}

export async function postJson<Reply>(url: string, body: object, token?: string): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.headers.get('Content-Type')?.includes('json')) return response.json() as Reply;
  throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
}

/** Calls a function over HTTP, as any client does. Without a user, the call is signed out. */
export async function call<Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
  user?: { idToken: string } | null,
): Promise<ResponseOf<Name>> {
  const url = originOf(currentBackend(), 'functions') + functionPath(name);
  const body = { data: request };
  const { result, error } = await postJson<Answer<ResponseOf<Name>>>(url, body, user?.idToken);
  if (!error) return result;
  if (error.details) throw new Refused(`${name} refused: ${error.message}`, error.details);
  throw new Error(`${name} failed (${error.message}). The backend's log has the cause.`);
}

/** The code that a call or a handler is refused with, or null if it succeeds. */
export async function refusalOf(attempt: Promise<unknown>): Promise<RefusalCode | null> {
  try {
    await attempt;
    return null;
  } catch (error) {
    const code = (error as Partial<Refused>).details?.code;
    if (!code) throw error;
    return code;
  }
}
