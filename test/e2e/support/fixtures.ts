import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { AppDriver } from './app-driver.ts';
import { startBackend, type Backend } from './backend.ts';

export { expect };

/** A Wednesday at lunchtime in UTC. Every test starts here, so none depends on when it runs. */
const START_TIME = '2026-06-10T12:00:00Z';

interface TestFixtures {
  app: AppDriver;
  /** Opens a further browser context, with storage of its own. */
  createDevice: (options?: BrowserContextOptions) => Promise<AppDriver>;
}

async function createDriver(page: Page, backend: Backend, pageErrors: Error[]) {
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.clock.setSystemTime(backend.clock.now());
  return new AppDriver(page, backend);
}

export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.server.url),

  async app({ page, backend }, provide) {
    const pageErrors: Error[] = [];
    backend.clock.setTime(START_TIME);
    backend.modelServer.requests.length = 0;
    await provide(await createDriver(page, backend, pageErrors));
    expect(pageErrors).toEqual([]);
  },

  async createDevice({ browser, backend }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return createDriver(await context.newPage(), backend, pageErrors);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
