import { randomUUID } from 'expo-crypto';
import { ApiClient } from './api/api-client';
import { createHttpAuthService } from './api/auth-service';
import { createHttpMealAnalyzer } from './api/meal-analyzer';
import { createHttpMealRecommender } from './api/meal-recommender';
import { createHttpPhotoStore } from './api/photo-store';
import { createStoreBilling } from './billing/store-billing';
import { createExpoNetworkMonitor } from './device/expo-network-monitor';
import { createDeviceFilePicker } from './files/device-file-picker';
import { createDeviceFileSharing } from './files/device-file-sharing';
import { createDeviceNotificationScheduler } from './notifications/device-notification-scheduler';
import { compressPhoto } from './photos/compress-photo';
import { createDevicePhotoFiles } from './photos/device-photo-files';
import { createExpoPhotoPicker } from './photos/expo-photo-picker';
import { createOpenFoodFactsLookup } from './products/open-food-facts';
import type { Services } from './services';
import { readBundledFoodTable } from './storage/bundled-food-table';
import { openExpoSqlDriver } from './storage/expo-sql-driver';
import { createSecureTokenStorage } from './storage/secure-token-storage';

export function createServices(): Services {
  // Without EXPO_PUBLIC_API_URL, paths resolve against the origin that served the web build.
  const apiClient = new ApiClient((process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, ''));
  return {
    apiClient,
    authService: createHttpAuthService(apiClient),
    mealAnalyzer: createHttpMealAnalyzer(apiClient),
    photoStore: createHttpPhotoStore(apiClient),
    mealRecommender: createHttpMealRecommender(apiClient),
    billing: createStoreBilling(),
    notificationScheduler: createDeviceNotificationScheduler(),
    productLookup: createOpenFoodFactsLookup(
      process.env.EXPO_PUBLIC_OPEN_FOOD_FACTS_URL,
      process.env.EXPO_PUBLIC_OPEN_FOOD_FACTS_CONTACT,
    ),
    fileSharing: createDeviceFileSharing(),
    filePicker: createDeviceFilePicker(),
    networkMonitor: createExpoNetworkMonitor(),
    photoPicker: createExpoPhotoPicker(),
    compressPhoto,
    photoFiles: createDevicePhotoFiles(),
    tokenStorage: createSecureTokenStorage(),
    openSqlDriver: openExpoSqlDriver,
    readFoodTable: readBundledFoodTable,
    createId: randomUUID,
  };
}
