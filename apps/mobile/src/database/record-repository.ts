import { getRecordKeys, type DateRange, type RecordDataByType, type RecordType } from '@meal-logging/domain';
import { and, between, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database, Queries } from './database';
import { outboxTable, recordsTable } from './schema';

type RecordWrite = Pick<typeof recordsTable.$inferSelect, 'type' | 'id' | 'localDate' | 'data'>;

const INSERT_BATCH_SIZE = 200;

export const RECORD_KEY_COLUMNS = [recordsTable.userId, recordsTable.type, recordsTable.id];

export function createRecordWrite<Type extends RecordType>(
  type: Type,
  data: RecordDataByType[Type],
): RecordWrite {
  return { type, ...getRecordKeys(type, data), data };
}

export function createTombstoneWrite(type: RecordType, id: string): RecordWrite {
  return { type, id, localDate: null, data: null };
}

/** The only path for local writes: a record never changes without its outbox entry. */
export async function writeRecords(
  queries: Queries,
  userId: string,
  writes: readonly RecordWrite[],
): Promise<void> {
  for (let offset = 0; offset < writes.length; offset += INSERT_BATCH_SIZE) {
    const batch = writes.slice(offset, offset + INSERT_BATCH_SIZE);
    await queries
      .insert(recordsTable)
      .values(batch.map((write) => ({ ...write, userId })))
      .onConflictDoUpdate({
        target: RECORD_KEY_COLUMNS,
        set: { localDate: sql`excluded.localDate`, data: sql`excluded.data` },
      });
    await queries.insert(outboxTable).values(batch.map(({ type, id }) => ({ userId, type, id })));
  }
}

/** The replicated records of one user. Meals with photos are written through MealRepository. */
export class RecordRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async find<Type extends RecordType>(type: Type, id: string): Promise<RecordDataByType[Type] | null> {
    const [data] = await this.select(type, eq(recordsTable.id, id));
    return data ?? null;
  }

  /** Ordered by `localDate`. */
  list<Type extends RecordType>(type: Type, range?: DateRange): Promise<RecordDataByType[Type][]> {
    const condition = range && between(recordsTable.localDate, range.startDate, range.endDate);
    return this.select(type, condition);
  }

  put<Type extends RecordType>(type: Type, data: RecordDataByType[Type]): Promise<void> {
    return this.putAll(type, [data]);
  }

  putAll<Type extends RecordType>(type: Type, records: readonly RecordDataByType[Type][]): Promise<void> {
    return this.write(
      type,
      records.map((data) => createRecordWrite(type, data)),
    );
  }

  remove(type: RecordType, id: string): Promise<void> {
    return this.write(type, [createTombstoneWrite(type, id)]);
  }

  private write(type: RecordType, writes: readonly RecordWrite[]): Promise<void> {
    return this.database.write([type, 'outbox'], (queries) => writeRecords(queries, this.userId, writes));
  }

  private async select<Type extends RecordType>(
    type: Type,
    condition?: SQL,
  ): Promise<RecordDataByType[Type][]> {
    const { userId, data, localDate } = recordsTable;
    const rows = await this.database.read((queries) =>
      queries
        .select({ data })
        .from(recordsTable)
        .where(and(eq(userId, this.userId), eq(recordsTable.type, type), isNotNull(data), condition))
        .orderBy(localDate),
    );
    return rows.map((row) => row.data as RecordDataByType[Type]);
  }
}
