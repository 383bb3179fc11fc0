import { expect, it } from 'vitest';
import { parseDevConfig } from '../dev/dev-config.ts';
import { parseConfig } from './config.ts';

it('lists every invalid variable without its value', () => {
  const parseInvalidConfig = () =>
    parseConfig({
      DATABASE_URL: 'mysql://user:hunter2@host/db',
      APP_SECRET: 'hunter2',
      PORT: 'eighty',
      PUBLIC_URL: 'https://example.com/diary',
      TRUST_PROXY: 'yes',
      MODEL_BASE_URL: 'localhost:8000',
    });
  const expectedNames = [
    'DATABASE_URL',
    'APP_SECRET',
    'PORT',
    'PUBLIC_URL',
    'TRUST_PROXY',
    'MODEL_BASE_URL',
    'MODEL_NAME',
    'SMTP_URL',
    'MAIL_FROM',
    'PHOTO_DIRECTORY',
  ];
  for (const name of expectedNames) expect(parseInvalidConfig).toThrow(`\n  ${name} `);
  expect(parseInvalidConfig).not.toThrow('hunter2');
});

it('uses the default for an unset or empty variable, and keeps a zero', () => {
  expect(parseDevConfig({ PORT: '', FREE_DAILY_LIMIT: '0' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 'false',
    ANALYSIS_TIMEOUT_MS: 20_000,
    FREE_DAILY_LIMIT: 0,
  });
});
