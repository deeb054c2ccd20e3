import { createHash } from 'node:crypto';

/** Lower-case hex, which makes a safe document id of any text. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
