import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const DATABASE_TESTS = '{apps/server,test}/**/*.test.ts';

// `*.test.ts` runs under Node with Vitest; `*.test.tsx` runs under jest-expo; `*.spec.ts` runs in Chromium.
export default defineConfig({
  test: {
    // Each worker opens connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{apps,packages,benchmarks}/**/*.test.ts'],
          exclude: [...defaultExclude, DATABASE_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'database',
          include: [DATABASE_TESTS],
          // Each file has its own database and app. Loading the server's modules once halves the run time.
          isolate: false,
          globalSetup: 'apps/server/test/global-setup.ts',
        },
      },
    ],
  },
});
