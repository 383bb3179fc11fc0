import { randomUUID } from 'node:crypto';
import type { FoodRow } from '@meal-logging/foods';
import { FakeAuthService } from '../dev/fakes/fake-auth-service';
import { FakeMealAnalyzer } from '../dev/fakes/fake-meal-analyzer';
import { ApiClient } from '../src/services/api/api-client';
import type { Services } from '../src/services/services';
import { FakeBilling } from './fakes/fake-billing';
import { FakeFilePicker } from './fakes/fake-file-picker';
import { FakeFileSharing } from './fakes/fake-file-sharing';
import { FakeMealRecommender } from './fakes/fake-meal-recommender';
import { FakeNetworkMonitor } from './fakes/fake-network-monitor';
import { FakeNotificationScheduler } from './fakes/fake-notification-scheduler';
import { FakePhotoFiles } from './fakes/fake-photo-files';
import { FakePhotoPicker } from './fakes/fake-photo-picker';
import { FakePhotoStore } from './fakes/fake-photo-store';
import { FakeProductLookup } from './fakes/fake-product-lookup';
import { createFakeTokenStorage } from './fakes/fake-token-storage';
import { openSqlJsDriver } from './fakes/sql-js-driver';

const BANANA_ROW: FoodRow = {
  food_name: 'Banana',
  serving_weight_grams: 120,
  nf_calories: 105,
  nf_total_carbohydrate: 27,
  nf_protein: 1,
  nf_total_fat: 0,
  source: 'catalog',
  aliases: [],
  units: [{ name: 'medium', grams: 120 }],
  commonness: 5,
};

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Requests that go directly through `apiClient` fail as they do when the server is down. */
export async function createTestServices() {
  const driver = await openSqlJsDriver();
  return {
    apiClient: new ApiClient('', () => Promise.reject(new TypeError('No server runs in component tests'))),
    authService: new FakeAuthService(randomUUID),
    mealAnalyzer: new FakeMealAnalyzer(),
    photoStore: new FakePhotoStore(),
    mealRecommender: new FakeMealRecommender(),
    billing: new FakeBilling(),
    notificationScheduler: new FakeNotificationScheduler(),
    productLookup: new FakeProductLookup(),
    fileSharing: new FakeFileSharing(),
    filePicker: new FakeFilePicker(),
    networkMonitor: new FakeNetworkMonitor(),
    photoPicker: new FakePhotoPicker(),
    compressPhoto: async ({ width, height }) => ({ width, height, jpegBytes: new Uint8Array(8) }),
    photoFiles: new FakePhotoFiles(),
    tokenStorage: createFakeTokenStorage(),
    openSqlDriver: async () => driver,
    readFoodTable: async (onPage) => onPage([BANANA_ROW]),
    createId: randomUUID,
  } satisfies Services;
}
