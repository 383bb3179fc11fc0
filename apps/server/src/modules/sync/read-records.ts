import type { DateRange, RecordDataByType, RecordType } from '@meal-logging/domain';
import { and, between, eq, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { records } from '../../database/schema/sync.ts';

/** Returns the user's live records of `type`, ordered by `localDate`. */
export async function listRecords<Type extends RecordType>(
  executor: QueryExecutor,
  userId: string,
  type: Type,
  range?: DateRange,
): Promise<RecordDataByType[Type][]> {
  const isInRange = range && between(records.localDate, range.startDate, range.endDate);
  const rows = await executor
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), isNotNull(records.data), isInRange))
    .orderBy(records.localDate);
  return rows.map((row) => row.data as RecordDataByType[Type]);
}

/** Returns null for a tombstone, and undefined for a record that was never written. */
export async function findRecord<Type extends RecordType>(
  executor: QueryExecutor,
  userId: string,
  type: Type,
  id: string,
): Promise<RecordDataByType[Type] | null | undefined> {
  const [row] = await executor
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), eq(records.id, id)));
  return row?.data as RecordDataByType[Type] | null | undefined;
}
