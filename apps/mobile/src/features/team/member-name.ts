import type { Membership } from '@showfinch/contracts';

/** Someone who joined through the API may not have given a name yet. */
export function nameOf({ displayName, email }: Membership): string {
  return displayName || email;
}
