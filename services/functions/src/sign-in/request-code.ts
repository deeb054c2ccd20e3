import { CODE_LIFETIME_MINUTES, RESEND_WAIT_SECONDS, type RequestOf } from '@showfinch/contracts';
import type { Caller } from '../core/caller';
import type { Client } from '../core/client';
import { refund, spend, type RateLimit } from '../core/rate-limit';
import type { Mail, Server } from '../core/server';
import { newCode, saveCode } from './codes';

/** For each address. The second bounds how many guesses fresh codes can buy. */
export const CODE_LIMITS: RateLimit[] = [
  { name: 'resend', uses: 1, windowSeconds: RESEND_WAIT_SECONDS },
  { name: 'codes', uses: 5, windowSeconds: 60 * 60 },
];

/** Room for a large office on its first day, but not for mailing a list of strangers. */
export const CLIENT_LIMIT: RateLimit = { name: 'codesByClient', uses: 300, windowSeconds: 60 * 60 };

function codeMail(to: string, code: string): Mail {
  const paragraphs = [
    `Your Showfinch sign-in code is ${code}`,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes. Give it to no one.`,
    'If you did not ask for it, you can ignore this message.',
  ];
  return { to, subject: `${code} is your Showfinch code`, text: paragraphs.join('\n\n') };
}

/** It never looks the account up, so its answer can't tell who has one. */
export async function requestCode(
  { db, mailer }: Server,
  _caller: Caller | null,
  { email }: RequestOf<'requestCode'>,
  client: Client,
): Promise<void> {
  const code = newCode();
  const spent: RateLimit[] = [];
  try {
    for (const limit of CODE_LIMITS) {
      await spend(db, limit, email);
      spent.push(limit);
    }
    await spend(db, CLIENT_LIMIT, client.address);
    await mailer.send(codeMail(email, code));
  } catch (error) {
    await Promise.all(spent.map((limit) => refund(db, limit, email)));
    throw error;
  }
  // Saved last, so that a resend which fails leaves the earlier code working.
  await saveCode(db, email, code);
}
