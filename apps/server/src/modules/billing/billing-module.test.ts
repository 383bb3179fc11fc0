import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { parseDevConfig } from '../../../dev/dev-config.ts';
import { expectApiError } from '../../../test/api-assertions.ts';
import { createBillingClient } from '../../../test/billing-client.ts';
import { createFakeAppStore } from '../../../test/fakes/fake-app-store.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { createStores } from './create-stores.ts';
import { runPremiumCommand } from './run-premium-command.ts';
import { applySubscriptionState } from './subscriptions.ts';

const testApp = await createTestApp({ environment: { TERMS_URL: 'https://example.com/terms' } });
const { config, clock, database } = testApp;
const { getPremiumExpiry, getStatus, postPurchase } = createBillingClient(testApp, 'apple');

afterAll(() => testApp.close());

describe('without a configured store', () => {
  it.each(['apple', 'google', 'test'])('refuses purchases and notifications of %s', async (storeName) => {
    const client = createBillingClient(testApp, storeName);
    expectApiError(await client.postPurchase(await createTestUser(testApp), 'token'), 'store_not_configured');
    expectApiError(await client.postNotification({}), 'store_not_configured');
  });

  it('lists no store', async () => {
    expect(await getStatus(await createTestUser(testApp))).toEqual({
      storeNames: [],
      managementUrl: null,
      termsUrl: 'https://example.com/terms',
      privacyUrl: null,
    });
  });

  it('requires a bearer token for a purchase', async () => {
    expectApiError(await postPurchase({}, 'token'), 'unauthorized');
  });
});

describe('createStores', () => {
  const certificatePath = join(config.PHOTO_DIRECTORY, 'root.cer');
  const keyPath = join(config.PHOTO_DIRECTORY, 'key.json');

  async function loadStores(changes = {}) {
    await writeFile(certificatePath, createFakeAppStore().rootCertificate);
    await writeFile(keyPath, JSON.stringify({ client_email: 'server@example.com', private_key: 'key' }));
    const storeConfig = parseDevConfig({
      APPLE_BUNDLE_ID: 'app.example',
      APPLE_APP_ID: '1234',
      APPLE_ROOT_CERTIFICATE_FILES: `${certificatePath}, ${certificatePath}`,
      GOOGLE_PACKAGE_NAME: 'app.example',
      GOOGLE_SERVICE_ACCOUNT_FILE: keyPath,
      GOOGLE_NOTIFICATION_TOKEN: 'x'.repeat(32),
      ...changes,
    });
    return createStores(storeConfig, clock.now);
  }

  it('creates each configured store', async () => {
    expect((await loadStores()).map(({ name }) => name)).toEqual(['apple', 'google']);
  });

  it.each([
    [{ APPLE_APP_ID: '' }, 'APPLE_APP_ID is required when APPLE_BUNDLE_ID is set'],
    [
      { GOOGLE_NOTIFICATION_TOKEN: '' },
      'GOOGLE_NOTIFICATION_TOKEN is required when GOOGLE_PACKAGE_NAME is set',
    ],
    [{ APPLE_ROOT_CERTIFICATE_FILES: keyPath }, 'APPLE_ROOT_CERTIFICATE_FILES must'],
    [{ GOOGLE_SERVICE_ACCOUNT_FILE: `${keyPath}.absent` }, 'GOOGLE_SERVICE_ACCOUNT_FILE must'],
  ])('names the unusable variable (%#)', async (changes, expectedMessage) => {
    await expect(loadStores(changes)).rejects.toThrow(expectedMessage);
  });
});

describe('the premium command', () => {
  const runCommand = (...args) => runPremiumCommand(args, { DATABASE_URL: config.DATABASE_URL }, clock.now());

  it('grants and revokes premium', async () => {
    const user = await createTestUser(testApp);
    expect(await runCommand('grant', user.email.toUpperCase())).toBe(
      `${user.email} is premium until 2027-06-10T12:00:00.000Z.`,
    );
    await runCommand('grant', user.email, '--days', '2');
    expect(await getPremiumExpiry(user)).toBe('2026-06-12T12:00:00.000Z');
    expect(await runCommand('revoke', user.email)).toBe(`${user.email} is on the free plan.`);
    expect(await getPremiumExpiry(user)).toBeNull();
  });

  it('keeps a grant and a store subscription independent', async () => {
    const user = await createTestUser(testApp);
    await runCommand('grant', user.email);
    await applySubscriptionState(database, 'apple', {
      id: 'subscription-1',
      accountId: user.id,
      expiresAt: new Date('2026-07-10T12:00:00Z'),
      purchasedAt: clock.now(),
      observedAt: clock.now(),
    });
    expect(await getPremiumExpiry(user)).toBe('2027-06-10T12:00:00.000Z');
    expect(await runCommand('revoke', user.email)).toMatch(/until 2026-07-10.*through a store subscription/);
  });

  it.each([
    [['grant', 'absent@example.com'], /^No account has/],
    [['grant'], /Expected 2 arguments.*\nUsage/],
    [['extend', 'user@example.com'], /^action must be one of/],
    [['grant', 'user@example.com', '--days', '0'], /^days must be/],
  ])('explains the failure of %j', async (args, expectedMessage) => {
    await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
  });
});
