import { desc, eq, sql } from 'drizzle-orm';
import { countUnsyncedData, hasUnsyncedData } from './backup-repository';
import type { Database, Queries } from './database';
import * as schema from './schema';

const { accountsTable, pendingErasuresTable } = schema;

export interface StoredAccount {
  userId: string;
  email: string;
}

/** Covers every table of the schema, so a table without `userId` is a type error here. */
async function deleteUserRows(queries: Queries, userId: string): Promise<void> {
  for (const table of Object.values(schema)) await queries.delete(table).where(eq(table.userId, userId));
}

async function startErasure(queries: Queries, userId: string): Promise<void> {
  await deleteUserRows(queries, userId);
  await queries.insert(pendingErasuresTable).values({ userId });
}

/** The accounts that are signed in on this device. Their tokens are in secure storage. */
export class AccountRepository {
  constructor(private readonly database: Database) {}

  /** The active account is first. */
  list(): Promise<StoredAccount[]> {
    const { userId, email, activationOrder } = accountsTable;
    return this.database.read((queries) =>
      queries.select({ userId, email }).from(accountsTable).orderBy(desc(activationOrder)),
    );
  }

  activate({ userId, email }: StoredAccount): Promise<void> {
    const activationOrder = sql`(SELECT coalesce(max(activationOrder), 0) + 1 FROM accounts)`;
    return this.database.write([], async (queries) => {
      await queries.delete(pendingErasuresTable).where(eq(pendingErasuresTable.userId, userId));
      await queries
        .insert(accountsTable)
        .values({ userId, email, activationOrder })
        .onConflictDoUpdate({ target: accountsTable.userId, set: { email, activationOrder } });
    });
  }

  /** Erases the account's data too, unless some of it exists only here. Returns whether it did. */
  remove(userId: string): Promise<boolean> {
    return this.database.write([], async (queries) => {
      await queries.delete(accountsTable).where(eq(accountsTable.userId, userId));
      if (hasUnsyncedData(await countUnsyncedData(queries, userId))) return false;
      await startErasure(queries, userId);
      return true;
    });
  }

  erase(userId: string): Promise<void> {
    return this.database.write([], (queries) => startErasure(queries, userId));
  }

  async listPendingErasures(): Promise<string[]> {
    const rows = await this.database.read((queries) => queries.select().from(pendingErasuresTable));
    return rows.map((row) => row.userId);
  }

  completeErasure(userId: string): Promise<void> {
    return this.database.write([], (queries) => deleteUserRows(queries, userId));
  }
}
