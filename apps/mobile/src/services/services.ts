import type { FoodRow } from '@meal-logging/foods';
import type { SqlDriver } from '../database/sql-driver';
import type { ApiClient } from './api/api-client';
import type { AuthService } from './api/auth-service';
import type { MealAnalyzer } from './api/meal-analyzer';
import type { NetworkMonitor } from './device/network-monitor';
import type { PhotoCompressor } from './photos/photo-compressor';
import type { PhotoFiles } from './photos/photo-files';
import type { PhotoPicker } from './photos/photo-picker';
import type { TokenStorage } from './storage/token-storage';

/** Everything outside the JavaScript runtime. An entry point or a test constructs it. */
export interface Services {
  apiClient: ApiClient;
  authService: AuthService;
  mealAnalyzer: MealAnalyzer;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  compressPhoto: PhotoCompressor;
  photoFiles: PhotoFiles;
  tokenStorage: TokenStorage;
  /** Calls `onBlocked` while another browser tab has the database open. */
  openSqlDriver: (onBlocked: () => void) => Promise<SqlDriver>;
  loadFoodRows: () => Promise<FoodRow[]>;
  createId: () => string;
}
