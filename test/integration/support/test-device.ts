import { randomUUID } from 'node:crypto';
import type { Meal } from '@meal-logging/domain';
import { Database } from '../../../apps/mobile/src/database/database.ts';
import { createRepositories } from '../../../apps/mobile/src/database/repositories.ts';
import type { SqlDriver } from '../../../apps/mobile/src/database/sql-driver.ts';
import { SessionStore } from '../../../apps/mobile/src/features/session/session-store.ts';
import { ApiClient } from '../../../apps/mobile/src/services/api/api-client.ts';
import { createHttpAuthService } from '../../../apps/mobile/src/services/api/auth-service.ts';
import { createHttpPhotoStore } from '../../../apps/mobile/src/services/api/photo-store.ts';
import { AppError } from '../../../apps/mobile/src/services/app-error.ts';
import { FakeNetworkMonitor } from '../../../apps/mobile/test/fakes/fake-network-monitor.ts';
import { FakePhotoFiles } from '../../../apps/mobile/test/fakes/fake-photo-files.ts';
import { createFakeTokenStorage } from '../../../apps/mobile/test/fakes/fake-token-storage.ts';
import { openSqlJsDriver } from '../../../apps/mobile/test/fakes/sql-js-driver.ts';
import { createSession } from '../../../apps/server/src/modules/auth/sessions.ts';
import { createMealWithPhotos } from '../../../apps/server/test/sync-client.ts';
import { createTestApp } from '../../../apps/server/test/test-app.ts';
import { createTestPhoto } from '../../../apps/server/test/test-photo.ts';
import type { TestUser } from '../../../apps/server/test/test-user.ts';

type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;

export async function startSyncServer() {
  const testApp = await createTestApp();
  return { ...testApp, url: await testApp.app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** The app without its screens: the real session store, sync and repositories, on SQLite, over HTTP. */
export class TestDevice {
  readonly photoFiles = new FakePhotoFiles();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly tokenStorage = createFakeTokenStorage();
  /** Replace it to inject network faults. */
  fetchResponse: (url: string, init: RequestInit) => Promise<Response> = fetch;
  /** The process crashes after this many further SQL statements: each later one fails until `restart`. */
  remainingStatementCount = Infinity;
  session!: SessionStore;

  private constructor(
    private readonly server: SyncServer,
    readonly driver: SqlDriver,
  ) {}

  static async create(server: SyncServer, user: TestUser) {
    const device = new TestDevice(server, await openSqlJsDriver());
    await device.restart();
    await device.signIn(user);
    return device;
  }

  get account() {
    return this.session.accounts[0]!;
  }

  get repositories() {
    return createRepositories(this.session.database, this.photoFiles, this.account.userId);
  }

  /** Drops all in-memory state and any open transaction, as a relaunch does. */
  async restart() {
    for (const { sync } of this.session?.accounts ?? []) sync.abort();
    await this.session?.database.read(() => Promise.allSettled([this.driver.execute('ROLLBACK')]));
    this.remainingStatementCount = Infinity;
    const database = await Database.open({
      execute: (sql) => this.runStatement(() => this.driver.execute(sql)),
      query: (sql, parameters) => this.runStatement(() => this.driver.query(sql, parameters)),
    });
    const apiClient = new ApiClient(this.server.url, (url, init) => this.fetchResponse(url, init));
    const { photoFiles, networkMonitor, tokenStorage } = this;
    this.session = await SessionStore.load(database, {
      apiClient,
      authService: createHttpAuthService(apiClient),
      photoStore: createHttpPhotoStore(apiClient),
      photoFiles,
      networkMonitor,
      tokenStorage,
      createId: randomUUID,
    });
  }

  async signIn(user: TestUser) {
    await this.session.signIn(await createSession(this.server.database, user, this.server.clock.now()));
  }

  /** Returns the error code of the record sync, or null. */
  async sync() {
    const { sync } = this.account;
    await sync.syncNow();
    return sync.errorCode;
  }

  /** Loses the connection after the first response. */
  async syncOnePage() {
    this.fetchResponse = (url, init) => fetch(url, init).finally(() => this.networkMonitor.setOnline(false));
    await this.sync();
    this.fetchResponse = fetch;
    this.networkMonitor.setOnline(true);
  }

  async saveMealWithPhotos(photoCount = 1) {
    const meal = createMealWithPhotos(photoCount);
    for (const { id: photoId } of meal.photos) {
      const key = { userId: this.account.userId, mealId: meal.id, photoId };
      await this.photoFiles.write(key, new Uint8Array(await createTestPhoto()));
    }
    await this.repositories.meals.save(meal);
    return meal;
  }

  loadPhotoUri(meal: Meal, photoIndex = 0) {
    return this.account.sync.loadPhotoUri(meal.id, meal.photos[photoIndex]!.id);
  }

  listMeals() {
    return this.repositories.records.list('meal');
  }

  getMealState(meal: Meal) {
    return this.repositories.backup.getMealState(meal.id);
  }

  private async runStatement<Result>(statement: () => Promise<Result>) {
    if (this.remainingStatementCount-- <= 0) throw new AppError('storage_failed', 'Simulated crash');
    return statement();
  }
}
