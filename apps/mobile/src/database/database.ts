import type { RecordType } from '@meal-logging/domain';
import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createNanoEvents } from 'nanoevents';
import { AppError } from '../services/app-error';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { runTransaction, type SqlDriver, type SqlValue } from './sql-driver';

export type Queries = SqliteRemoteDatabase;
/**
 * `outbox` is a new local write; `backup` is the progress of a push or an upload. `mealHistory` follows `meal` after
 * a delay, for queries over many days.
 */
export type ChangeTopic =
  RecordType | 'mealHistory' | 'outbox' | 'backup' | 'syncState' | 'draft' | `localValue:${string}`;

const CONNECTION_PRAGMAS = [
  // A meal takes more than half of a default 4 KB page, and in a browser each page is one slow file call.
  'PRAGMA page_size = 32768',
  'PRAGMA cache_size = -32768',
  'PRAGMA temp_store = MEMORY',
  // Otherwise the text of a deleted meal or account stays in the file's free pages.
  'PRAGMA secure_delete = ON',
];

/** Serializes all access, because expo-sqlite on the web corrupts overlapping transactions. */
export class Database {
  private readonly mutex = new Mutex();
  private readonly emitter = createNanoEvents<{ change: (topics: readonly ChangeTopic[]) => void }>();
  private readonly queries: Queries;

  private constructor(private readonly driver: SqlDriver) {
    this.queries = drizzle(async (sql, parameters: SqlValue[], method) => {
      const rows = await driver.query(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(driver: SqlDriver): Promise<Database> {
    await driver.execute(CONNECTION_PRAGMAS.join(';'));
    await applyMigrations(driver, MIGRATIONS);
    return new Database(driver);
  }

  read<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.mutex
      .runExclusive(() => work(this.queries))
      .catch((error: unknown) => Promise.reject(AppError.wrap(error, 'storage_failed')));
  }

  /** Runs `work` in one transaction, then notifies the subscribers of `topics`. */
  async write<Result>(
    topics: readonly ChangeTopic[],
    work: (queries: Queries) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.read((queries) => runTransaction(this.driver, () => work(queries)));
    this.notifySubscribers(topics);
    return result;
  }

  /** Resolves when the reads and writes that were requested before this call have ended. */
  waitForQueuedWork(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  notifySubscribers(topics: readonly ChangeTopic[]): void {
    if (topics.length > 0) this.emitter.emit('change', topics);
  }

  subscribe(listener: (topics: readonly ChangeTopic[]) => void): () => void {
    return this.emitter.on('change', listener);
  }
}
