import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { Meal } from '@meal-logging/domain';
import {
  formatRecordKey,
  syncRequestSchema,
  type Acknowledgement,
  type SyncResponse,
} from '@meal-logging/domain/sync';
import type { FastifyInstance } from 'fastify';
import type { StoredRecord } from '../../database/schema/sync.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { listMissingPhotos } from '../photos/photo-files.ts';
import { pullChanges, toServerRecord } from './pull-changes.ts';
import { isKnownCursor } from './sync-counter.ts';
import { validateMutations, type ValidMutation } from './validate-mutations.ts';
import { applyMutations } from './write-records.ts';

const RESET_RESPONSE: SyncResponse = {
  isResetRequired: true,
  acknowledgements: [],
  rejections: [],
  missingPhotos: [],
  changes: [],
  cursor: null,
  hasMore: true,
};

function createAcknowledgement(mutation: ValidMutation, stored: StoredRecord | undefined): Acknowledgement {
  assert(stored);
  const record = toServerRecord(stored);
  const isDeviceCurrent = !mutation.isNormalized && isDeepStrictEqual(stored.data, mutation.data);
  return {
    sequence: mutation.sequence,
    writtenAt: record.writtenAt,
    record: isDeviceCurrent ? null : record,
  };
}

export function registerSyncModule(app: FastifyInstance, { config, database, now }: AppDependencies): void {
  app.decorate('mealListeners', []);

  app.post('/sync', { onRequest: app.authenticate }, async (request): Promise<SyncResponse> => {
    const body = parseInput(syncRequestSchema, request.body);
    const userId = request.user.id;
    if (body.cursor && !(await isKnownCursor(database, userId, body.cursor))) return RESET_RESPONSE;

    const { mutations, rejections } = await validateMutations(body.mutations);
    const recordsByKey = await applyMutations(
      { database, now, mealListeners: app.mealListeners },
      { userId, deviceId: body.deviceId },
      mutations,
    );
    const pushedRecords = [...recordsByKey.values()];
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
