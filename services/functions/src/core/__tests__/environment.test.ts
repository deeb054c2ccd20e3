import { readEnvironment } from '../environment';

const REQUIRED = {
  SHARE_ORIGIN: 'https://videos.example.test',
  MAIL_FROM: 'hello@example.test',
  SMTP_URL: 'smtps://sam:secret@mail.example.test:465',
  S3_ENDPOINT: 'https://media.example.test',
  S3_BUCKET: 'showfinch',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test.each(Object.keys(REQUIRED))('a missing %s fails with its name', (name) => {
  expect(() => readEnvironment({ ...REQUIRED, [name]: undefined })).toThrow(name);
});

test('a setting left blank counts as missing', () => {
  expect(() => readEnvironment({ ...REQUIRED, S3_BUCKET: ' ' })).toThrow('"S3_BUCKET" is required');
});

test('a malformed secret is named and not shown', () => {
  const read = () => readEnvironment({ ...REQUIRED, SMTP_URL: 'hunter2 at mail.example.test' });

  expect(read).toThrow('SMTP_URL');
  expect(read).not.toThrow('hunter2');
});

test('a trailing slash or line break is dropped', () => {
  const pasted = { SHARE_ORIGIN: 'https://videos.example.test/', S3_SECRET_ACCESS_KEY: 'secret\n' };

  expect(readEnvironment({ ...REQUIRED, ...pasted })).toMatchObject(REQUIRED);
});

test('an optional setting left blank is null', () => {
  expect(readEnvironment({ ...REQUIRED, APPLE_APP_ID: '' }).APPLE_APP_ID).toBeNull();
});
