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
import type { MealChange, MealListener } from './meal-listeners.ts';
import { hasSeenRecord, resolveMutation } from './resolve-mutation.ts';
import { advanceSyncCounter, lockSyncCounter } from './sync-counter.ts';

interface WriteDependencies {
  database: QueryExecutor;
  now: () => Date;
  mealListeners?: readonly MealListener[];
  maxRecordBytes?: number;
}

interface WriteResult {
  /** The resulting state of the mutations' records, by record key. */
  recordsByKey: Map<string, StoredRecord>;
  /** The mutations that would take the account over `maxRecordBytes`. */
  refusedMutations: Mutation[];
}

/** Includes the bookkeeping, so that tombstones and device sequences count too. */
function countRecordBytes(record: StoredRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}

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

/** Applies valid `mutations` in one transaction. */
export async function applyMutations(
  { database, now, mealListeners = [], maxRecordBytes = Infinity }: WriteDependencies,
  { userId, deviceId }: { userId: string; deviceId: string },
  mutations: readonly Mutation[],
): Promise<WriteResult> {
  if (mutations.length === 0) return { recordsByKey: new Map(), refusedMutations: [] };
  return database.transaction(async (transaction) => {
    const counter = await lockSyncCounter(transaction, userId);
    const recordsByKey = await loadRecordsByKey(transaction, userId, mutations);
    const mealChanges: MealChange[] = [];
    const refusedMutations: Mutation[] = [];
    let { version, recordBytes } = counter;

    for (const mutation of mutations) {
      const stored = recordsByKey.get(formatRecordKey(mutation));
      const record = resolveMutation(stored, mutation, {
        userId,
        deviceId,
        nextVersion: version + 1,
        now: now(),
      });
      const addedBytes = countRecordBytes(record) - countRecordBytes(stored);
      const isDeletion = Boolean(stored?.data) && record.data === null;
      if (!isDeletion && addedBytes > 0 && recordBytes + addedBytes > maxRecordBytes) {
        refusedMutations.push(mutation);
        continue;
      }
      recordBytes += addedBytes;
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

    if (recordsByKey.size > 0) await upsertRecords(transaction, [...recordsByKey.values()]);
    await advanceSyncCounter(transaction, counter, { version, recordBytes });
    if (mealChanges.length > 0) {
      for (const listener of mealListeners) await listener(transaction, userId, mealChanges);
    }
    return { recordsByKey, refusedMutations };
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
