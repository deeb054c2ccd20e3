import { error as logError } from 'firebase-functions/logger';
import { Refusal } from '../core/refusal';
import type { Mailer } from '../core/server';

/** Someone is waiting for the answer, so a silent mail server counts as down. */
const PATIENCE_MS = 15_000;

/** `url` is `smtps://user:password@host:465`, or `smtp://` for STARTTLS. */
export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      });
      try {
        await transport.sendMail({
          from: { name: 'Showfinch', address: from },
          to: { name: '', address: to },
          subject,
          text,
        });
      } catch (error) {
        logError('The mail server did not take a message.', error);
        throw new Refusal('mailUnavailable');
      }
    },
  };
}
