import { and, eq } from 'drizzle-orm';
import type { Database } from './database';
import { localValuesTable } from './schema';

/** JSON values of one user that stay on this device, such as cached responses. */
export class LocalValueRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async find<Value>(key: string): Promise<Value | null> {
    const [row] = await this.database.read((queries) =>
      queries
        .select()
        .from(localValuesTable)
        .where(and(eq(localValuesTable.userId, this.userId), eq(localValuesTable.key, key))),
    );
    return row ? (row.value as Value) : null;
  }

  async put(key: string, value: unknown): Promise<void> {
    await this.database.write([`localValue:${key}`], (queries) =>
      queries
        .insert(localValuesTable)
        .values({ userId: this.userId, key, value })
        .onConflictDoUpdate({ target: [localValuesTable.userId, localValuesTable.key], set: { value } }),
    );
  }
}
