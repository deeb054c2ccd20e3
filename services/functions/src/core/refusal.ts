import { REFUSAL_STATUS, type RefusalCode, type RefusalDetails } from '@showfinch/contracts';
import { HttpsError } from 'firebase-functions/https';

/** The one error that a handler throws on purpose. Clients read `details.code`. */
export class Refusal extends HttpsError {
  override readonly details: RefusalDetails;

  constructor(code: RefusalCode, more: { message?: string; retryAfterSeconds?: number } = {}) {
    const { message = code, ...rest } = more;
    super(REFUSAL_STATUS[code], message);
    this.details = { code, ...rest };
  }
}
