import { REFUSAL_STATUS, type RefusalCode, type RefusalDetails } from '@showfinch/contracts';
import { HttpsError } from 'firebase-functions/https';

interface More {
  message?: string;
  retryAfterSeconds?: number;
  /** The fault behind an outage. It goes to the log, and never to the client. */
  cause?: unknown;
}

/** The one error that a handler throws on purpose. Clients read `details.code`. */
export class Refusal extends HttpsError {
  override readonly details: RefusalDetails;

  constructor(code: RefusalCode, more: More = {}) {
    const { message = code, cause, ...rest } = more;
    super(REFUSAL_STATUS[code], message);
    this.details = { code, ...rest };
    this.cause = cause;
  }
}
