import type { Mail } from '@showfinch/functions/src/core/server';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function asText(mails: Mail[]): string {
  const shown = mails.map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`);
  return shown.join(`\n${'─'.repeat(72)}\n\n`) || 'No mail yet. This page refreshes itself.';
}

/** A mail server that delivers nothing, and the pages that show what it took, newest first. */
export function createInbox(): { smtp: SMTPServer; routes: Router } {
  const mails: Mail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(message, { envelope }, done) {
      simpleParser(message).then(({ subject = '', text = '' }) => {
        mails.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Inbox: ${error.message}`));

  const routes = Router();
  routes.get('/inbox.json', (_request, response) => response.json(mails));
  routes.get('/inbox', (_request, response) =>
    response.type('text').set('Refresh', '5').send(asText(mails)),
  );

  return { smtp, routes };
}
