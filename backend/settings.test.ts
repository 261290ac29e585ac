import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, or only empty values, the server stays on this machine', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: 0,
    SMTP_URL: undefined,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [
    { PUBLIC_URL: 'http://chat.school.example' },
    'PUBLIC_URL must start with https://, unless it is localhost.',
  ],
  [
    { PUBLIC_URL: 'chat.school.example' },
    'PUBLIC_URL must be an address such as https://chat.school.example.',
  ],
  [{ PUBLIC_URL: 'https://school.example/chat' }, 'PUBLIC_URL must have no path, query or password.'],
  [{ DATABASE_URL: 'mysql://user:secret@db' }, 'DATABASE_URL must start with postgres://.'],
  [{ SMTP_URL: 'smtp://user:secret@localhost' }, 'MAIL_FROM must be set as well.'],
  [
    { S3_BUCKET: 'files', S3_REGION: 'eu', S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' },
    'S3_ENDPOINT must be set as well.',
  ],
])('%o is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(expect.objectContaining({ message }));
});
