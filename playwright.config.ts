import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { createLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker has a server with a connection pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 6),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: createLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
