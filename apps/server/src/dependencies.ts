import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './database/database.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import {
  createAnalysisDependencies,
  type AnalysisDependencies,
  type AnalysisOverrides,
} from './modules/analysis/analysis-dependencies.ts';
import { createStores } from './modules/billing/create-stores.ts';
import type { Store } from './modules/billing/store.ts';

export interface AppDependencies extends AnalysisDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  /** The only source of the current time. Queries never call SQL's `now()`. */
  now: () => Date;
  mailer: Mailer;
  /** The app stores whose purchases are accepted. */
  stores: Store[];
  /** The absolute path of the web export, or null to serve the API alone. */
  webDirectory: string | null;
  /** True if users open the listening address itself, so that emails can link to it without PUBLIC_URL. */
  isListeningUrlPublic: boolean;
}

export type DependencyOverrides = AnalysisOverrides &
  Partial<Omit<AppDependencies, keyof AnalysisDependencies | 'database'>>;

/** Builds the real adapter for each dependency that `overrides` lacks. */
export async function createDependencies(
  config: Config,
  overrides: DependencyOverrides,
): Promise<AppDependencies> {
  const {
    logger = createLogger(config.LOG_LEVEL),
    now = (): Date => new Date(),
    mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    stores = await createStores(config, now),
    webDirectory = null,
    isListeningUrlPublic = false,
  } = overrides;
  return {
    ...(await createAnalysisDependencies(config, logger, overrides)),
    config,
    database: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    logger,
    now,
    mailer,
    stores,
    webDirectory,
    isListeningUrlPublic,
  };
}

export async function closeDependencies({ analysisEngine, database }: AppDependencies): Promise<void> {
  await Promise.all([analysisEngine.close?.(), database.$client.end()]);
}
