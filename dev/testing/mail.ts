import { CODE_LENGTH } from '@showfinch/contracts';
import type { Mail } from '@showfinch/functions/src/core/server';
import { originOf } from '../addresses';
import { currentBackend } from '../backend/backend';
import { waitFor } from './wait-for';

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** What the inbox holds for an address, newest first. */
export async function mailTo(address: string): Promise<Mail[]> {
  const response = await fetch(`${originOf(currentBackend(), 'devServer')}/inbox.json`);
  const mails = (await response.json()) as Mail[];
  return mails.filter(({ to }) => to === address);
}

/** The sign-in code in the newest mail to an address, once there is one. */
export function codeSentTo(address: string): Promise<string> {
  return waitFor(async () => (await mailTo(address))[0]?.text.match(CODE)?.[0], {
    what: `a code sent to ${address}`,
  });
}
