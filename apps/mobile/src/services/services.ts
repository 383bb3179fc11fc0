import type { FoodRow } from '@meal-logging/foods';
import type { SqlDriver } from '../database/sql-driver';
import type { ApiClient } from './api/api-client';
import type { AuthService } from './api/auth-service';
import type { MealAnalyzer } from './api/meal-analyzer';
import type { MealRecommender } from './api/meal-recommender';
import type { PhotoStore } from './api/photo-store';
import type { Billing } from './billing/billing';
import type { NetworkMonitor } from './device/network-monitor';
import type { FilePicker } from './files/file-picker';
import type { FileSharing } from './files/file-sharing';
import type { NotificationScheduler } from './notifications/notification-scheduler';
import type { PhotoCompressor } from './photos/photo-compressor';
import type { PhotoFiles } from './photos/photo-files';
import type { PhotoPicker } from './photos/photo-picker';
import type { ProductLookup } from './products/product-lookup';
import type { TokenStorage } from './storage/token-storage';

/** Everything outside the JavaScript runtime. An entry point or a test constructs it. */
export interface Services {
  apiClient: ApiClient;
  authService: AuthService;
  mealAnalyzer: MealAnalyzer;
  photoStore: PhotoStore;
  mealRecommender: MealRecommender;
  billing: Billing;
  notificationScheduler: NotificationScheduler;
  productLookup: ProductLookup;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  compressPhoto: PhotoCompressor;
  photoFiles: PhotoFiles;
  tokenStorage: TokenStorage;
  /** Calls `onBlocked` while another browser tab has the database open. */
  openSqlDriver: (onBlocked: () => void) => Promise<SqlDriver>;
  readFoodTable: (onPage: (rows: FoodRow[]) => void) => Promise<void>;
  createId: () => string;
}
