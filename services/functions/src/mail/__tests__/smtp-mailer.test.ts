import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { refusalOf } from '../../../../../dev/testing/api';
import { smtpMailer } from '../smtp-mailer';

const FROM = 'hello@example.test';
const MAIL = { to: 'sam@example.test', subject: 'Hello', text: 'Hi' };
const onAuth = jest.fn();
let received;
let host;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  authOptional: true,
  allowInsecureAuth: true,
  onAuth,
  onRcptTo({ address }, _session, done) {
    const noSuchMailbox = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
    done(address.startsWith('nobody@') ? noSuchMailbox : undefined);
  },
  async onData(message, _session, done) {
    received = await simpleParser(message);
    done();
  },
});

beforeAll(async () => {
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  host = `127.0.0.1:${smtp.server.address().port}`;
});
afterAll(() => new Promise((closed) => smtp.close(closed)));

test('text in any script arrives as it was written', async () => {
  await smtpMailer(`smtp://${host}`, FROM).send({ ...MAIL, subject: '設計 🎉', text: 'مرحبا' });

  expect([received.subject, received.text.trim()]).toEqual(['設計 🎉', 'مرحبا']);
});

test('a line break in a subject adds no header', async () => {
  await smtpMailer(`smtp://${host}`, FROM).send({ ...MAIL, subject: 'Hi\r\nX-Added: yes' });

  expect(received.subject).toBe('Hi X-Added: yes');
});

test('a mailbox that does not exist is refused as a wrong address', async () => {
  const sending = smtpMailer(`smtp://${host}`, FROM).send({ ...MAIL, to: 'nobody@example.test' });

  expect(await refusalOf(sending)).toBe('invalidEmail');
});

test('the password is not sent to a server that offers no encryption', async () => {
  const sending = smtpMailer(`smtp://sam:secret@${host}`, FROM).send(MAIL);

  expect(await refusalOf(sending)).toBe('mailUnavailable');
  expect(onAuth).not.toHaveBeenCalled();
});
