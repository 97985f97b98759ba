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
