import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './database/database.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  /** The only source of the current time. Queries never call SQL's `now()`. */
  now: () => Date;
  mailer: Mailer;
  /** The absolute path of the web export, or null to serve the API alone. */
  webDirectory: string | null;
}

export type DependencyOverrides = Partial<Omit<AppDependencies, 'config' | 'database'>>;

/** Builds the real adapter for each dependency that `overrides` lacks. */
export async function createDependencies(
  config: Config,
  overrides: DependencyOverrides,
): Promise<AppDependencies> {
  const {
    logger = createLogger(config.LOG_LEVEL),
    now = (): Date => new Date(),
    mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    webDirectory = null,
  } = overrides;
  return {
    config,
    database: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    logger,
    now,
    mailer,
    webDirectory,
  };
}

export async function closeDependencies({ database }: AppDependencies): Promise<void> {
  await database.$client.end();
}
