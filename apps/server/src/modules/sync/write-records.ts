import { randomUUID } from 'node:crypto';
import {
  getRecordKeys,
  recordSchemas,
  type Meal,
  type RecordDataByType,
  type RecordType,
} from '@meal-logging/domain';
import { formatRecordKey, MAX_PAGE_RECORD_COUNT, type Mutation } from '@meal-logging/domain/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { records, type StoredRecord } from '../../database/schema/sync.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { MealChange, MealListener } from './meal-listeners.ts';
import { hasSeenRecord, resolveMutation } from './resolve-mutation.ts';
import { advanceSyncCounter, lockSyncCounter } from './sync-counter.ts';

type WriteDependencies = Pick<AppDependencies, 'database' | 'now'> & {
  mealListeners?: readonly MealListener[];
};

async function loadRecordsByKey(
  transaction: QueryExecutor,
  userId: string,
  mutations: readonly Mutation[],
): Promise<Map<string, StoredRecord>> {
  const types = [...new Set(mutations.map((mutation) => mutation.type))];
  const ids = mutations.map((mutation) => mutation.id);
  const rows = await transaction
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.type, types), inArray(records.id, ids)));
  return new Map(rows.map((row) => [formatRecordKey(row), row]));
}

async function upsertRecords(transaction: QueryExecutor, rows: StoredRecord[]): Promise<void> {
  await transaction
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.userId, records.type, records.id],
      set: {
        localDate: sql`excluded.local_date`,
        data: sql`excluded.data`,
        version: sql`excluded.version`,
        writtenAt: sql`excluded.written_at`,
        authorDeviceIds: sql`excluded.author_device_ids`,
        deviceSequences: sql`excluded.device_sequences`,
      },
    });
}

/** Applies valid `mutations` in one transaction. Returns the resulting state of their records, by record key. */
export async function applyMutations(
  { database, now, mealListeners = [] }: WriteDependencies,
  { userId, deviceId }: { userId: string; deviceId: string },
  mutations: readonly Mutation[],
): Promise<Map<string, StoredRecord>> {
  if (mutations.length === 0) return new Map();
  return database.transaction(async (transaction) => {
    const initialVersion = await lockSyncCounter(transaction, userId);
    const recordsByKey = await loadRecordsByKey(transaction, userId, mutations);
    const mealChanges: MealChange[] = [];
    let version = initialVersion;

    for (const mutation of mutations) {
      const stored = recordsByKey.get(formatRecordKey(mutation));
      const record = resolveMutation(stored, mutation, {
        userId,
        deviceId,
        nextVersion: version + 1,
        now: now(),
      });
      recordsByKey.set(formatRecordKey(mutation), record);
      if (record.version <= version) continue;
      version = record.version;
      if (record.type !== 'meal') continue;
      mealChanges.push({
        mealId: record.id,
        previousMeal: (stored?.data ?? null) as Meal | null,
        meal: record.data as Meal | null,
        isConcurrent: stored !== undefined && !hasSeenRecord(stored, mutation, deviceId),
      });
    }

    await upsertRecords(transaction, [...recordsByKey.values()]);
    if (version > initialVersion) await advanceSyncCounter(transaction, userId, version);
    if (mealChanges.length > 0) {
      for (const listener of mealListeners) await listener(transaction, userId, mealChanges);
    }
    return recordsByKey;
  });
}

/** Validates and writes records as a new device would through `POST /sync`. */
export async function writeRecords<Type extends RecordType>(
  dependencies: WriteDependencies,
  userId: string,
  type: Type,
  values: readonly RecordDataByType[Type][],
): Promise<void> {
  const writer = { userId, deviceId: randomUUID() };
  const mutations = values.map((value, sequence): Mutation => {
    const data = recordSchemas[type].validateSync(value);
    return { sequence, type, id: getRecordKeys(type, value).id, data, baseWrittenAt: null, isResend: false };
  });
  for (let offset = 0; offset < mutations.length; offset += MAX_PAGE_RECORD_COUNT) {
    await applyMutations(dependencies, writer, mutations.slice(offset, offset + MAX_PAGE_RECORD_COUNT));
  }
}
