import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { accountsTable } from './schema';

export interface StoredAccount {
  userId: string;
  email: string;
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

  async activate({ userId, email }: StoredAccount): Promise<void> {
    const activationOrder = sql`(SELECT coalesce(max(activationOrder), 0) + 1 FROM accounts)`;
    await this.database.write([], (queries) =>
      queries
        .insert(accountsTable)
        .values({ userId, email, activationOrder })
        .onConflictDoUpdate({ target: accountsTable.userId, set: { email, activationOrder } }),
    );
  }

  async remove(userId: string): Promise<void> {
    await this.database.write([], (queries) =>
      queries.delete(accountsTable).where(eq(accountsTable.userId, userId)),
    );
  }
}
