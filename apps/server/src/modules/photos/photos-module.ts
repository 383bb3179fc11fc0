import { uuidSchema } from '@meal-logging/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { createDisconnectSignal } from '../../http/disconnect-signal.ts';
import { parseInput } from '../../http/parse-input.ts';
import { readPhotoForm } from '../../http/photo-form.ts';
import { encodeJpeg } from '../../images/image-decoder.ts';
import { findRecord } from '../sync/read-records.ts';
import { lockSyncCounter } from '../sync/sync-counter.ts';
import {
  createPhotoReferenceListener,
  DELETE_PHOTOS_JOB,
  deleteDuePhotos,
  isDeletionDue,
  isPhotoReferenced,
  schedulePhotoExpiry,
} from './photo-deletions.ts';
import { readPhotoFile, writePhotoFile, type PhotoKey } from './photo-files.ts';

const PHOTO_ROUTE = '/users/:userId/meals/:mealId/:photoId.jpg';
/** Above the size that the app sends, and a bound on the disk space that another client can use per photo. */
const MAX_STORED_EDGE = 2048;

const photoKeySchema = object({
  userId: uuidSchema.required(),
  mealId: uuidSchema.required(),
  photoId: uuidSchema.required(),
});

function parsePhotoKey(request: FastifyRequest): PhotoKey {
  const key = parseInput(photoKeySchema, request.params);
  if (key.userId !== request.user.id)
    throw new ApiError('forbidden', "userId must be the id of the token's user");
  return key;
}

/** Locks out the user's other writers, and sets an expiry for the photo unless its meal references it. */
async function reservePhoto(transaction: QueryExecutor, key: PhotoKey, now: Date): Promise<void> {
  await lockSyncCounter(transaction, key.userId);
  const meal = await findRecord(transaction, key.userId, 'meal', key.mealId);
  if (meal === null) throw new ApiError('not_found', `meal ${key.mealId} was deleted`);
  if (!isPhotoReferenced(meal, key.photoId)) await schedulePhotoExpiry(transaction, key, now);
}

async function storePhoto(
  { config, database, now }: AppDependencies,
  key: PhotoKey,
  bytes: Buffer,
): Promise<void> {
  // The expiry commits before the file exists, so a crash leaves no file that nothing will remove.
  await database.transaction((transaction) => reservePhoto(transaction, key, now()));
  // The write holds the lock, so no file appears after its meal or its account is deleted.
  await database.transaction(async (transaction) => {
    await reservePhoto(transaction, key, now());
    await writePhotoFile(config.PHOTO_DIRECTORY, key, bytes);
  });
}

export function registerPhotosModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, imageDecoder, now } = dependencies;

  app.put(PHOTO_ROUTE, { onRequest: app.authenticate }, async (request, reply) => {
    const key = parsePhotoKey(request);
    const { photos } = await readPhotoForm(request, 'photo', 1);
    const signal = createDisconnectSignal(reply);
    const image = await imageDecoder.decodeImage(photos[0], { maxEdge: MAX_STORED_EDGE, signal });
    await storePhoto(dependencies, key, await encodeJpeg(image));
    return reply.code(204).send();
  });

  app.get(PHOTO_ROUTE, { onRequest: app.authenticate }, async (request, reply) => {
    const key = parsePhotoKey(request);
    const bytes = await readPhotoFile(config.PHOTO_DIRECTORY, key);
    if (!bytes || (await isDeletionDue(dependencies, key))) {
      throw new ApiError('not_found', `photo ${key.photoId} does not exist`);
    }
    return reply.type('image/jpeg').send(bytes);
  });

  app.mealListeners.push(createPhotoReferenceListener(now));
  app.backgroundJobs.push({
    name: DELETE_PHOTOS_JOB,
    schedule: '23 * * * *',
    run: () => deleteDuePhotos(dependencies),
  });
}
