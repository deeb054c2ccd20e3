import { Refusal } from '../core/refusal';
import type { Mailer } from '../core/server';

/** Someone is waiting for the answer, so a silent mail server counts as down. */
const PATIENCE_MS = 15_000;
/** SMTP's enhanced status codes for a wrong mailbox, domain or spelling of the recipient. */
const NO_SUCH_MAILBOX = /\b5\d\d[ -]5\.1\.[123]\b/;

/** `url` is `smtps://user:password@host:465`, or `smtp://` for STARTTLS. */
export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        // A password is never sent in the clear.
        requireTLS: new URL(url).password !== '',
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
        if (NO_SUCH_MAILBOX.test(String(error))) throw new Refusal('invalidEmail');
        throw new Refusal('mailUnavailable', { cause: error });
      }
    },
  };
}
