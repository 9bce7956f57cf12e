import { expect, test } from 'vitest';
import { loadConfig } from './config';
import { getConnectionOptions } from './database/connection';

const ENVIRONMENT = {
  DATABASE_URL: 'mysql://app:secret@database.example/noonplate?ssl={}',
  PUBLIC_URL: 'https://api.noonplate.example',
  URL_SIGNING_SECRET: 's'.repeat(32),
  PHOTO_DIRECTORY: 'photos',
  SMTP_URL: 'smtps://app:secret@mail.example',
  MAIL_FROM: 'Noonplate <hello@noonplate.example>',
  TRUSTED_PROXIES: '10.0.0.0/8, ::1',
};

test('loadConfig applies defaults and treats an empty variable as unset', () => {
  const config = loadConfig({ ...ENVIRONMENT, PORT: '', METRICS_PORT: '' });
  expect(config).toMatchObject({ PORT: 4000, DATABASE_POOL_SIZE: 16 });
  expect(config.METRICS_PORT).toBeUndefined();
});

test.each([
  ['DATABASE_URL', 'mysql://app:secret@database.example/noonplate'],
  ['DATABASE_URL', 'mysql://app:secret@database.example/noonplate?ssl=false'],
  ['DATABASE_URL', 'mysql://app:secret#1@localhost/noonplate'],
  ['DATABASE_POOL_SIZE', '-1'],
  ['DATABASE_POOL_SIZE', 'Infinity'],
  ['SMTP_URL', 'smtp://app:secret#1@mail.example'],
  ['TERMS_URL', 'http://noonplate.example/terms'],
  ['PRIVACY_URL', 'https://noonplate example'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('loadConfig rejects %s=%s without quoting the value', (name, value) => {
  const loadInvalidConfig = () => loadConfig({ ...ENVIRONMENT, [name]: value });
  expect(loadInvalidConfig).toThrow(`invalid configuration: ${name} must be `);
  expect(loadInvalidConfig).not.toThrow(value);
});

test('a TLS connection verifies the host name', () => {
  expect(getConnectionOptions(ENVIRONMENT.DATABASE_URL).ssl).toEqual({
    verifyIdentity: true,
  });
});
