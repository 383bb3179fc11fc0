import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { Meal } from '@meal-logging/domain';
import {
  EMPTY_SYNC_RESPONSE,
  formatRecordKey,
  syncRequestSchema,
  type Acknowledgement,
  type SyncResponse,
} from '@meal-logging/domain/sync';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import type { StoredRecord } from '../../database/schema/sync.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { listMissingPhotos } from '../photos/photo-files.ts';
import { pullChanges, convertToServerRecord } from './pull-changes.ts';
import { findHead, isKnownCursor } from './sync-counter.ts';
import { validateMutations, type ValidMutation } from './validate-mutations.ts';
import { applyMutations } from './write-records.ts';

function createAcknowledgement(mutation: ValidMutation, stored: StoredRecord | undefined): Acknowledgement {
  assert(stored);
  const record = convertToServerRecord(stored);
  const isDeviceCurrent = !mutation.isNormalized && isDeepStrictEqual(stored.data, mutation.data);
  return {
    sequence: mutation.sequence,
    writtenAt: record.writtenAt,
    record: isDeviceCurrent ? null : record,
  };
}

export function registerSyncModule(app: FastifyInstance, { config, database, now }: AppDependencies): void {
  const limitMegabytes = config.ACCOUNT_RECORD_LIMIT_MB;
  // Interleaved, the time slices of many large pushes would add up to a long delay for every other request.
  const validationQueue = new PQueue({ concurrency: 1 });
  app.decorate('mealListeners', []);

  app.post('/sync', { onRequest: app.authenticate }, async (request): Promise<SyncResponse> => {
    const body = parseInput(syncRequestSchema, request.body);
    const userId = request.user.id;
    const { cursor } = body;
    if (cursor) {
      const isAtHead =
        cursor.version === cursor.head.version &&
        isDeepStrictEqual(cursor.head, await findHead(database, userId));
      // Most requests are polls by a device that has everything.
      if (isAtHead && body.mutations.length === 0) return { ...EMPTY_SYNC_RESPONSE, cursor };
      if (!isAtHead && !(await isKnownCursor(database, userId, cursor))) {
        return { ...EMPTY_SYNC_RESPONSE, isResetRequired: true, hasMore: true };
      }
    }

    const { mutations: validMutations, rejections } = await validationQueue.add(
      () => validateMutations(body.mutations),
      { priority: -body.mutations.length },
    );
    const { recordsByKey, refusedMutations } = await applyMutations(
      { database, now, mealListeners: app.mealListeners, maxRecordBytes: limitMegabytes * 2 ** 20 },
      { userId, deviceId: body.deviceId },
      validMutations,
    );
    for (const { sequence } of refusedMutations) {
      rejections.push({ sequence, message: `an account's records must be at most ${limitMegabytes} MB` });
    }
    const mutations = validMutations.filter((mutation) => !refusedMutations.includes(mutation));
    const pushedRecords = mutations.flatMap((mutation) => recordsByKey.get(formatRecordKey(mutation)) ?? []);
    const meals = pushedRecords.flatMap(({ type, data }) => (type === 'meal' && data ? [data as Meal] : []));
    return {
      isResetRequired: false,
      acknowledgements: mutations.map((mutation) =>
        createAcknowledgement(mutation, recordsByKey.get(formatRecordKey(mutation))),
      ),
      rejections,
      missingPhotos: await listMissingPhotos(config.PHOTO_DIRECTORY, userId, meals),
      ...(await pullChanges(database, userId, body, new Set(pushedRecords.map((record) => record.version)))),
    };
  });
}
