import type { Meal, RecordType } from '@meal-logging/domain';
import {
  formatRecordKey,
  type Mutation,
  type ServerRecord,
  type SyncResponse,
} from '@meal-logging/domain/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queries } from './database';
import { deleteObsoleteUploads, listPhotoIds, queuePhotos } from './photo-upload-repository';
import { RECORD_KEY_COLUMNS } from './record-repository';
import { outboxTable, recordsTable } from './schema';
import { clearMutations, markRejections, OUTBOX_RECORD_JOIN } from './sync-repository';

export interface AppliedChanges {
  /** The types of the records whose data changed. */
  changedTypes: Set<RecordType>;
  /** The meals that lost a photo, whose file is still on the device. */
  prunableMealIds: string[];
}

interface LocalRecord {
  dataText: string | null;
  /** Null unless the record is pending. */
  sequence: number | null;
  rejectionMessage: string | null;
}

async function loadLocalRecords(
  queries: Queries,
  userId: string,
  serverRecords: readonly ServerRecord[],
): Promise<Map<string, LocalRecord>> {
  const { type, id, data } = recordsTable;
  const { sequence, rejectionMessage } = outboxTable;
  const types = [...new Set(serverRecords.map((record) => record.type))];
  const ids = serverRecords.map((record) => record.id);
  const rows = await queries
    .select({ type, id, dataText: sql<string | null>`${data}`, sequence, rejectionMessage })
    .from(recordsTable)
    .leftJoin(outboxTable, OUTBOX_RECORD_JOIN)
    .where(and(eq(recordsTable.userId, userId), inArray(type, types), inArray(id, ids)));
  return new Map(rows.map((row) => [formatRecordKey(row), row]));
}

/**
 * A pending record stays: the acknowledgement of its push brings the server's state if that wins. Only the server
 * can tell a tombstone that wins from this device's own earlier deletion. A rejected record gets no acknowledgement,
 * so a tombstone replaces it here.
 */
function canOverwrite(local: LocalRecord | undefined, record: ServerRecord): boolean {
  if (!local || local.sequence === null) return true;
  return local.rejectionMessage !== null && record.data === null;
}

function hasLostPhoto(previousText: string, meal: Meal | null): boolean {
  const photoIds = listPhotoIds(meal);
  return listPhotoIds(JSON.parse(previousText) as Meal).some((photoId) => !photoIds.includes(photoId));
}

async function storeServerRecords(
  queries: Queries,
  userId: string,
  serverRecords: readonly ServerRecord[],
): Promise<AppliedChanges> {
  const applied: AppliedChanges = { changedTypes: new Set(), prunableMealIds: [] };
  if (serverRecords.length === 0) return applied;
  const localRecords = await loadLocalRecords(queries, userId, serverRecords);
  const acceptedRecords = serverRecords.filter((record) =>
    canOverwrite(localRecords.get(formatRecordKey(record)), record),
  );
  if (acceptedRecords.length === 0) return applied;

  for (const record of acceptedRecords) {
    const { dataText = null, sequence = null } = localRecords.get(formatRecordKey(record)) ?? {};
    if (sequence !== null) await clearMutations(queries, [sequence]);
    const isUnchanged = dataText === null ? record.data === null : dataText === JSON.stringify(record.data);
    if (isUnchanged) continue;
    applied.changedTypes.add(record.type);
    if (record.type === 'meal' && dataText && hasLostPhoto(dataText, record.data as Meal | null)) {
      await deleteObsoleteUploads(queries, userId, record.id, record.data as Meal | null);
      applied.prunableMealIds.push(record.id);
    }
  }
  await queries
    .insert(recordsTable)
    .values(acceptedRecords.map((record) => ({ ...record, userId })))
    .onConflictDoUpdate({
      target: RECORD_KEY_COLUMNS,
      set: {
        localDate: sql`excluded.localDate`,
        writtenAt: sql`excluded.writtenAt`,
        data: sql`excluded.data`,
      },
    });
  return applied;
}

/** Stores `writtenAt` for the mutations that are the server's current state. */
async function storeWriteTimes(
  queries: Queries,
  userId: string,
  mutations: readonly Mutation[],
  acknowledgements: SyncResponse['acknowledgements'],
): Promise<void> {
  const mutationsBySequence = new Map(mutations.map((mutation) => [mutation.sequence, mutation]));
  const rows = acknowledgements.flatMap(({ sequence, writtenAt, record }) => {
    const mutation = mutationsBySequence.get(sequence);
    return mutation && !record ? [{ userId, type: mutation.type, id: mutation.id, writtenAt }] : [];
  });
  if (rows.length === 0) return;
  // Every row exists, so this is an update of many rows in one statement.
  await queries
    .insert(recordsTable)
    .values(rows)
    .onConflictDoUpdate({ target: RECORD_KEY_COLUMNS, set: { writtenAt: sql`excluded.writtenAt` } });
}

/** Applies the response to `mutations`, except for its cursor, which the caller stores in the same transaction. */
export async function applySyncResponse(
  queries: Queries,
  userId: string,
  mutations: readonly Mutation[],
  { acknowledgements, rejections, missingPhotos, changes }: SyncResponse,
): Promise<AppliedChanges> {
  await clearMutations(
    queries,
    acknowledgements.map(({ sequence }) => sequence),
  );
  await storeWriteTimes(queries, userId, mutations, acknowledgements);
  await markRejections(queries, rejections);
  await queuePhotos(
    queries,
    missingPhotos.map((photo) => ({ ...photo, userId })),
  );
  // The server reads `changes` last, so for a record in both lists they have the later state.
  const serverRecords = [...acknowledgements.flatMap(({ record }) => record ?? []), ...changes];
  const latestRecords = new Map(serverRecords.map((record) => [formatRecordKey(record), record]));
  return storeServerRecords(queries, userId, [...latestRecords.values()]);
}
