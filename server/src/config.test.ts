import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/etal',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Etal <hello@example.org>',
  AUTH_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://etal.example.org/',
  TRUSTED_PROXY_COUNT: '0',
};

test('parseConfig applies defaults when only the required variables are set', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    PORT: 3000,
    PUBLIC_URL: 'https://etal.example.org',
    TRUSTED_PROXY_COUNT: 0,
  });
});

test.each(Object.keys(ENVIRONMENT))('parseConfig names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});

test.each([
  ['APP_STORE_URL', 'apps.apple.com/app/etal'],
  ['PLAY_STORE_URL', 'market://details?id=app.etal.mobile'],
  ['APPLE_TEAM_ID', 'ABCDE12345.app.etal.mobile'],
  ['ANDROID_CERT_FINGERPRINTS', '14:6D:E9'],
])('parseConfig names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
