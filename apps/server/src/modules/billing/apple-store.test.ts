import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { countStatusCodes, expectApiError } from '../../../test/api-assertions.ts';
import { createBillingClient } from '../../../test/billing-client.ts';
import { createFakeAppStore } from '../../../test/fakes/fake-app-store.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { users } from '../../database/schema/auth.ts';
import { createAppleStore } from './apple-store.ts';

const APP = { bundleId: 'app.example', appAppleId: 1234 };
const [JUNE_10, JUNE_12, JUNE_14, JULY_10, JULY_12, JULY_26, AUGUST_10] =
  '06-10 06-12 06-14 07-10 07-12 07-26 08-10'.split(' ').map((monthDay) => `2026-${monthDay}T12:00:00.000Z`);
const RENEWAL = { purchaseDate: Date.parse(JULY_10), expiresDate: Date.parse(AUGUST_10) };
const REFUND = { revocationDate: Date.parse(JUNE_12) };

const appStore = createFakeAppStore();
const untrustedStore = createFakeAppStore();
const testApp = await createTestApp({
  stores: [
    createAppleStore({ ...APP, rootCertificates: [appStore.rootCertificate], enableOnlineChecks: false }),
  ],
});
const { postPurchase, postNotification, getPremiumExpiry, getStatus } = createBillingClient(testApp, 'apple');
let user, otherUser, transaction;

afterAll(() => testApp.close());
beforeEach(async () => {
  testApp.clock.setTime(JUNE_14);
  [user, otherUser] = await Promise.all([createTestUser(testApp), createTestUser(testApp)]);
  transaction = {
    bundleId: APP.bundleId,
    environment: 'Production',
    originalTransactionId: randomUUID(),
    productId: 'premium_monthly',
    appAccountToken: user.id,
    purchaseDate: Date.parse(JUNE_10),
    expiresDate: Date.parse(JULY_10),
    signedDate: Date.parse(JUNE_10),
  };
});

function signTransaction(changes = {}, signer = appStore) {
  return signer.signPayload({ ...transaction, ...changes });
}

function signNotification(notificationType, signedAt, changes = {}, data = {}, signer = appStore) {
  const signedDate = Date.parse(signedAt);
  const signedTransactionInfo = signTransaction({ ...changes, signedDate });
  const payload = {
    notificationType,
    signedDate,
    data: { ...APP, environment: 'Production', signedTransactionInfo, ...data },
  };
  return { signedPayload: signer.signPayload(payload) };
}

async function deliverNotification(...parameters: Parameters<typeof signNotification>) {
  expect((await postNotification(signNotification(...parameters))).statusCode).toBe(200);
}

describe('purchases', () => {
  it.each(['Production', 'Sandbox'])(
    'grants premium for a valid %s transaction, also when replayed',
    async (environment) => {
      const token = signTransaction({ environment });
      const responses = await Promise.all([postPurchase(user, token), postPurchase(user, token)]);
      for (const response of responses)
        expect(response.json()).toEqual({ isPremium: true, premiumExpiresAt: JULY_10 });
      expect(await getPremiumExpiry(user)).toBe(JULY_10);
      expect((await getStatus(user)).managementUrl).toContain('apps.apple.com');
    },
  );

  it.each([
    ['an untrusted root', () => signTransaction({}, untrustedStore)],
    [
      'the signature of another payload',
      () => signTransaction(RENEWAL).replace(/[^.]+$/, signTransaction().split('.')[2]!),
    ],
    ['the environment Xcode', () => signTransaction({ environment: 'Xcode' }, untrustedStore)],
    ['another bundleId', () => signTransaction({ bundleId: 'app.other' })],
    ['another productId', () => signTransaction({ productId: 'sticker_pack' })],
    ['no JWS', () => 'premium'],
  ])('rejects a token with %s', async (_name, createToken) => {
    expectApiError(await postPurchase(user, createToken()), 'invalid_purchase');
    expect(await getPremiumExpiry(user)).toBeNull();
  });

  it.each([
    ['an expired', { expiresDate: Date.parse(JUNE_12) }],
    ['a refunded', REFUND],
  ])('grants nothing for %s transaction', async (_name, changes) => {
    expect((await postPurchase(user, signTransaction(changes))).json().isPremium).toBe(false);
  });
});

describe('ownership', () => {
  it("rejects another account's transaction and gives it to the account that it names", async () => {
    expectApiError(await postPurchase(otherUser, signTransaction()), 'purchase_owned_by_other_account');
    expect(await getPremiumExpiry(otherUser)).toBeNull();
    expect(await getPremiumExpiry(user)).toBe(JULY_10);
  });

  it('binds a transaction without appAccountToken to one of two parallel claimants', async () => {
    const token = signTransaction({ appAccountToken: undefined });
    const responses = await Promise.all([postPurchase(user, token), postPurchase(otherUser, token)]);
    expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('moves the subscription when a later purchase names another account', async () => {
    await postPurchase(user, signTransaction());
    await postPurchase(otherUser, signTransaction({ ...RENEWAL, appAccountToken: otherUser.id }));
    expectApiError(await postPurchase(user, signTransaction()), 'purchase_owned_by_other_account');
    expect(await getPremiumExpiry(user)).toBeNull();
    expect(await getPremiumExpiry(otherUser)).toBe(AUGUST_10);
  });

  it.each([
    ['SUBSCRIBED', {}, JULY_10],
    ['REFUND', REFUND, null],
  ])(
    "restores a deleted account's subscription in its state after %s",
    async (type, changes, expectedExpiry) => {
      await deliverNotification(type, JUNE_12, changes);
      await testApp.database.delete(users).where(eq(users.id, user.id));
      expect((await postPurchase(otherUser, signTransaction())).statusCode).toBe(200);
      expect(await getPremiumExpiry(otherUser)).toBe(expectedExpiry);
    },
  );
});

describe('notifications', () => {
  it('extends premium on renewal, and ignores later news about the previous period', async () => {
    await deliverNotification('DID_RENEW', JULY_10, RENEWAL);
    await deliverNotification('SUBSCRIBED', JUNE_10);
    await deliverNotification('REFUND', JULY_12, REFUND);
    expect(await getPremiumExpiry(user)).toBe(AUGUST_10);
  });

  it('keeps premium during a grace period, even if the app submits the expired transaction', async () => {
    testApp.clock.setTime(JULY_12);
    const signedRenewalInfo = appStore.signPayload({
      environment: 'Production',
      gracePeriodExpiresDate: Date.parse(JULY_26),
    });
    await deliverNotification(
      'DID_FAIL_TO_RENEW',
      JULY_10,
      {},
      { status: Status.BILLING_GRACE_PERIOD, signedRenewalInfo },
    );
    await postPurchase(user, signTransaction({ signedDate: Date.parse(JULY_12) }));
    expect(await getPremiumExpiry(user)).toBe(JULY_26);

    await deliverNotification('EXPIRED', JULY_12, {}, { status: Status.EXPIRED, signedRenewalInfo });
    expect(await getPremiumExpiry(user)).toBeNull();
  });

  it('ends premium on a refund, which only its reversal undoes', async () => {
    await postPurchase(user, signTransaction());
    await deliverNotification('REFUND', JUNE_12, REFUND);
    await deliverNotification('SUBSCRIBED', JUNE_10);
    await postPurchase(user, signTransaction());
    expect(await getPremiumExpiry(user)).toBeNull();

    await deliverNotification('REFUND_REVERSED', JUNE_14);
    await deliverNotification('REFUND', JUNE_12, REFUND);
    expect(await getPremiumExpiry(user)).toBe(JULY_10);
  });

  it('accepts a Sandbox notification and a TEST notification', async () => {
    await deliverNotification('TEST', JUNE_10, {}, { signedTransactionInfo: undefined });
    const sandboxFields = { environment: 'Sandbox', appAppleId: undefined };
    await deliverNotification('SUBSCRIBED', JUNE_10, sandboxFields, sandboxFields);
    expect(await getPremiumExpiry(user)).toBe(JULY_10);
  });

  it('rejects a wrongly signed or malformed notification', async () => {
    expectApiError(
      await postNotification(signNotification('SUBSCRIBED', JUNE_10, {}, {}, untrustedStore)),
      'invalid_purchase',
    );
    expectApiError(await postNotification({}), 'invalid_request', /signedPayload/);
    expect(await getPremiumExpiry(user)).toBeNull();
  });
});
