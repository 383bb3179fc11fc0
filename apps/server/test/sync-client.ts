import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { getRecordKeys, type Meal, type RecordDataByType, type RecordType } from '@meal-logging/domain';
import type { Mutation, SyncRequest, SyncResponse } from '@meal-logging/domain/sync';
import { createTestMeal } from '@meal-logging/domain/test';
import { expect } from 'vitest';
import type { TestApp } from './test-app.ts';
import { createFormData, createTestPhoto } from './test-photo.ts';
import type { TestUser } from './test-user.ts';

export function createMealWithPhotos(photoCount = 1) {
  return createTestMeal({
    photos: Array.from({ length: photoCount }, () => ({ id: randomUUID(), width: 64, height: 48 })),
  });
}

export function getPhotoUrl(userId: string, meal: Meal, photoIndex = 0) {
  return `/users/${userId}/meals/${meal.id}/${meal.photos[photoIndex]?.id}.jpg`;
}

/** Returns the files and directories of the photo volume whose path contains `id`. */
export async function listPhotoPaths({ config }: TestApp, id: string) {
  return (await readdir(config.PHOTO_DIRECTORY, { recursive: true })).filter((path) => path.includes(id));
}

/** Sends the requests of one device, without a local database. */
export function createSyncClient({ app }: TestApp, { headers }: TestUser) {
  const deviceId = randomUUID();
  let sequence = 0;

  function inject(request: Partial<SyncRequest> = {}) {
    return app.inject({ method: 'POST', url: '/sync', headers, body: { deviceId, ...request } });
  }
  async function sync(request?: Partial<SyncRequest>) {
    const response = await inject(request);
    expect(response.statusCode, response.body).toBe(200);
    return response.json<SyncResponse>();
  }
  function createDeletion(type: RecordType, id: string): Mutation {
    return { sequence: ++sequence, type, id, data: null, baseWrittenAt: null, isResend: false };
  }

  return {
    inject,
    sync,
    push: (...mutations: Mutation[]) => sync({ mutations }),
    createDeletion,
    createWrite<Type extends RecordType>(
      type: Type,
      data: RecordDataByType[Type],
      changes?: Partial<Mutation>,
    ): Mutation {
      return { ...createDeletion(type, getRecordKeys(type, data).id), data, ...changes };
    },
    async putPhoto(url: string, photo?: Uint8Array) {
      return app.inject({
        method: 'PUT',
        url,
        headers,
        body: createFormData({ photo: photo ?? (await createTestPhoto()) }),
      });
    },
    getPhoto: (url: string) => app.inject({ url, headers }),
  };
}
