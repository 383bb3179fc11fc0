import type { LocalDate, RecordType } from '@meal-logging/domain';
import {
  MAX_PAGE_RECORD_COUNT,
  takePage,
  type ServerRecord,
  type SyncRequest,
  type SyncResponse,
} from '@meal-logging/domain/sync';
import { and, asc, desc, eq, gt, gte, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { records, type StoredRecord } from '../../database/schema/sync.ts';
import { findHead } from './sync-counter.ts';

const PRIORITY_TYPES: RecordType[] = ['settings', 'firstLog', 'pet', 'goal'];

export function convertToServerRecord({ type, id, localDate, data, writtenAt }: StoredRecord): ServerRecord {
  return { type, id, localDate, data, writtenAt: writtenAt.toISOString() };
}

async function listPageVersions(
  executor: QueryExecutor,
  condition: SQL | undefined,
  order: SQL[],
): Promise<number[]> {
  const byteCount = sql<number>`coalesce(octet_length(${records.data}::text), 0)`;
  const rows = await executor
    .select({ version: records.version, byteCount })
    .from(records)
    .where(condition)
    .orderBy(...order)
    .limit(MAX_PAGE_RECORD_COUNT);
  return takePage(rows).map((row) => row.version);
}

function listPriorityVersions(
  executor: QueryExecutor,
  isOutstanding: SQL | undefined,
  startDate: LocalDate,
): Promise<number[]> {
  const isMeal = eq(records.type, 'meal');
  const hasPriority = or(
    inArray(records.type, PRIORITY_TYPES),
    and(isMeal, gte(records.localDate, startDate)),
  );
  // Descending order puts the undated types first, then the newest goals, then the newest meals.
  return listPageVersions(executor, and(isOutstanding, hasPriority), [asc(isMeal), desc(records.localDate)]);
}

/**
 * Returns one page, without the records at `knownVersions`. The queries share no snapshot, and need none: a record
 * that is rewritten between them moves past the returned cursor.
 */
export async function pullChanges(
  executor: QueryExecutor,
  userId: string,
  { cursor, priority }: SyncRequest,
  knownVersions: ReadonlySet<number>,
): Promise<Pick<SyncResponse, 'changes' | 'cursor' | 'hasMore'>> {
  const pulledVersion = cursor?.version ?? 0;
  const isOutstanding = and(eq(records.userId, userId), gt(records.version, pulledVersion));
  const pageVersions = await listPageVersions(executor, isOutstanding, [asc(records.version)]);
  const lastPageVersion = pageVersions.at(-1) ?? pulledVersion;
  let head = await findHead(executor, userId);
  let page = { versions: pageVersions, cursorVersion: lastPageVersion };

  if (priority && head && lastPageVersion < head.version) {
    // These records are out of version order, so the cursor stays and a later page repeats them.
    const versions = await listPriorityVersions(executor, isOutstanding, priority.startDate);
    page = { versions, cursorVersion: pulledVersion };
    head = await findHead(executor, userId);
  }
  if (!head) return { changes: [], cursor: null, hasMore: false };

  const versions = page.versions.filter((version) => !knownVersions.has(version));
  const isInPage = and(eq(records.userId, userId), inArray(records.version, versions));
  const rows =
    versions.length > 0 ? await executor.select().from(records).where(isInPage).orderBy(records.version) : [];
  return {
    changes: rows.map(convertToServerRecord),
    cursor: { version: page.cursorVersion, head },
    hasMore: page.cursorVersion < head.version,
  };
}
