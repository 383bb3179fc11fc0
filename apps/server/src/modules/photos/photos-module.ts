import { uuidSchema } from '@meal-logging/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import { ApiError } from '../../api-error.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { createDisconnectSignal } from '../../http/disconnect-signal.ts';
import { parseInput } from '../../http/parse-input.ts';
import { readPhotoForm } from '../../http/photo-form.ts';
import { createPhotoScanJobs } from './orphaned-photos.ts';
import {
  createPhotoReferenceListener,
  DELETE_PHOTOS_JOB,
  deleteDuePhotos,
  isDeletionDue,
} from './photo-deletions.ts';
import { readPhotoFile, type PhotoKey } from './photo-files.ts';
import { storePhoto } from './store-photo.ts';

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

export function registerPhotosModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, imageDecoder, now } = dependencies;

  app.put(PHOTO_ROUTE, { onRequest: app.authenticate }, async (request, reply) => {
    const key = parsePhotoKey(request);
    const { photos } = await readPhotoForm(reply, 'photo', 1);
    const signal = createDisconnectSignal(reply);
    const jpegBytes = await imageDecoder.convertToJpeg(photos[0], { maxEdge: MAX_STORED_EDGE, signal });
    await storePhoto(dependencies, key, jpegBytes);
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
  app.backgroundJobs.push(...createPhotoScanJobs(dependencies), {
    name: DELETE_PHOTOS_JOB,
    schedule: '23 * * * *',
    run: () => deleteDuePhotos(dependencies),
  });
}
