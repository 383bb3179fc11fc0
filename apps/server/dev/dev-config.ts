import { fileURLToPath } from 'node:url';
import { parseConfig, type Config, type Environment } from '../src/config.ts';

const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/meal_logging',
  APP_SECRET: 'a-secret-for-development-and-tests-only',
  // Whoever starts an inbox replaces this with the inbox's address.
  SMTP_URL: 'smtp://inbox.invalid',
  MAIL_FROM: 'Food diary <diary@example.com>',
  PHOTO_DIRECTORY: fileURLToPath(new URL('../../../.data/photos', import.meta.url)),
};

/** Gives a default to each variable that production requires. */
export function parseDevConfig(environment: Environment): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  return parseConfig({ ...DEV_ENVIRONMENT, ...Object.fromEntries(setVariables) });
}
