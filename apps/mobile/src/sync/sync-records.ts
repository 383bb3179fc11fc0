import { addLocalDays, formatLocalDate } from '@meal-logging/domain';
import {
  EMPTY_SYNC_RESPONSE,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@meal-logging/domain/sync';
import { applySyncResponse } from '../database/apply-sync-response';
import type { ChangeTopic, Queries } from '../database/database';
import { createRepositories } from '../database/repositories';
import {
  findSyncState,
  hasPushableEntries,
  listMutations,
  resetSync,
  updateSyncState,
} from '../database/sync-repository';
import { getErrorCode } from '../services/app-error';
import { assertNotAborted, requireConnection, type SyncContext } from './sync-context';

/** A long pull starts with the meals of this many days before today, which Home and the week's report show. */
const PRIORITY_DAY_COUNT = 7;
/** Enough for a full page in each direction on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 60_000;
/** During a long sync, screens query again at most this often. */
const NOTIFICATION_INTERVAL_MS = 1000;

interface PageOutcome {
  isDone: boolean;
  topics: ChangeTopic[];
}

/** The check runs inside the transaction, so nothing is written after the account's data is erased. */
export function writeUnlessAborted<Result>(
  context: SyncContext,
  work: (queries: Queries) => Promise<Result>,
): Promise<Result> {
  return context.database.write([], async (queries) => {
    assertNotAborted(context);
    return work(queries);
  });
}

function readRequest(context: SyncContext, isFirstPage: boolean): Promise<SyncRequest> {
  const { database, userId } = context;
  const startDate = addLocalDays(formatLocalDate(new Date()), -PRIORITY_DAY_COUNT);
  return database.read(async (queries) => {
    assertNotAborted(context);
    const state = await findSyncState(queries, userId);
    if (!state) throw new Error(`syncStates has no row for userId ${userId}`);
    const mutations = await listMutations(queries, userId);
    return {
      deviceId: state.deviceId,
      cursor: state.cursor,
      mutations,
      priority: isFirstPage ? { startDate } : null,
    };
  });
}

async function sendRequest(context: SyncContext, token: string, body: SyncRequest): Promise<SyncResponse> {
  const { services, signal } = context;
  try {
    return await services.apiClient.requestJson(
      { method: 'POST', path: '/sync', token, body, signal, timeoutMs: REQUEST_TIMEOUT_MS },
      syncResponseSchema,
    );
  } catch (error) {
    // A record that exceeds a page is sent alone, so a 413 rejects that record and must block no other.
    if (getErrorCode(error) !== 'payload_too_large' || body.mutations.length !== 1) throw error;
    return {
      ...EMPTY_SYNC_RESPONSE,
      rejections: body.mutations.map(({ sequence }) => ({ sequence, message: String(error) })),
      cursor: body.cursor,
      hasMore: true,
    };
  }
}

async function syncPage(context: SyncContext, isFirstPage: boolean): Promise<PageOutcome> {
  const { database, services, userId } = context;
  const token = await requireConnection(context);
  const request = await readRequest(context, isFirstPage);
  const response = await sendRequest(context, token, request);
  if (response.isResetRequired) {
    await writeUnlessAborted(context, (queries) => resetSync(queries, userId));
    return { isDone: false, topics: ['syncState', 'backup'] };
  }

  // A page commits together with its cursor, so a crash repeats the page or keeps all of it.
  const { changedTypes, prunableMealIds, isDone } = await writeUnlessAborted(context, async (queries) => {
    const applied = await applySyncResponse(queries, userId, request.mutations, response);
    const isLastPage = !response.hasMore && !(await hasPushableEntries(queries, userId));
    await updateSyncState(queries, userId, {
      cursor: response.cursor,
      pullProgress: response.hasMore ? 'partial' : 'complete',
      backedUpAt: isLastPage ? new Date() : undefined,
    });
    return { ...applied, isDone: isLastPage };
  });

  const { meals } = createRepositories(database, services.photoFiles, userId);
  for (const mealId of prunableMealIds) await meals.removeUnusedFiles(mealId);
  const topics: ChangeTopic[] = [...changedTypes, 'syncState'];
  if (request.mutations.length > 0 || changedTypes.size > 0) topics.push('backup');
  return { isDone, topics };
}

/** Pushes and pulls until neither side has anything left. Requires the sync state that `renewDeviceId` creates. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const pendingTopics = new Set<ChangeTopic>();
  let notifiedAtMs = -Infinity;
  function notifySubscribers(): void {
    context.database.notifySubscribers([...pendingTopics]);
    pendingTopics.clear();
    notifiedAtMs = performance.now();
  }

  try {
    for (let pageIndex = 0; ; pageIndex++) {
      const { isDone, topics } = await syncPage(context, pageIndex === 0);
      for (const topic of topics) pendingTopics.add(topic);
      if (isDone) return;
      if (performance.now() - notifiedAtMs >= NOTIFICATION_INTERVAL_MS) notifySubscribers();
    }
  } finally {
    notifySubscribers();
  }
}
