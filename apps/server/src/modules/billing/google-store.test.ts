import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { expectApiError } from '../../../test/api-assertions.ts';
import { createBillingClient } from '../../../test/billing-client.ts';
import { FakeClock } from '../../../test/fakes/fake-clock.ts';
import { startFakePlayApi } from '../../../test/fakes/fake-play-api.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { createGoogleStore } from './google-store.ts';
import { applySubscriptionState } from './subscriptions.ts';

const JULY_10 = '2026-07-10T12:00:00.000Z';
const AUGUST_10 = '2026-08-10T12:00:00.000Z';
const NOTIFICATION_TOKEN = 'notification-token';

const playApi = await startFakePlayApi('app.example', 'access-token');
const clock = new FakeClock();
const store = createGoogleStore({
  packageName: 'app.example',
  notificationToken: NOTIFICATION_TOKEN,
  now: clock.now,
  rootUrl: playApi.url,
  // Without a refresh token, the client never contacts an OAuth server.
  auth: new auth.OAuth2({ credentials: { access_token: 'access-token' } }),
});
const testApp = await createTestApp({ stores: [store] });
const { postPurchase, postNotification, getPremiumExpiry } = createBillingClient(testApp, 'google');
let user, token;

afterAll(() => Promise.all([testApp.close(), playApi.close()]));
beforeEach(async () => {
  user = await createTestUser(testApp);
  token = randomUUID();
  setPurchase('ACTIVE');
});

function setPurchase(
  state,
  {
    expiryTime = JULY_10,
    productId = 'premium_monthly',
    purchaseToken = token,
    ...changes
  }: Record<string, unknown> = {},
) {
  clock.advanceTime({ seconds: 1 });
  playApi.purchases.set(String(purchaseToken), {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [{ productId: String(productId), expiryTime: String(expiryTime) }],
    ...changes,
  });
}

function isAcknowledged() {
  return playApi.purchases.get(token)?.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
}

function publishMessage(
  message: object = { subscriptionNotification: { purchaseToken: token } },
  notificationToken = NOTIFICATION_TOKEN,
) {
  const data = Buffer.from(JSON.stringify(message)).toString('base64');
  return postNotification({ message: { data } }, { token: notificationToken });
}

describe('purchases', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants premium in state %s and acknowledges',
    async (state) => {
      setPurchase(state);
      expect((await postPurchase(user, token)).json()).toEqual({
        isPremium: true,
        premiumExpiresAt: JULY_10,
      });
      expect(isAcknowledged()).toBe(true);
    },
  );

  it.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'])(
    'grants nothing in state %s',
    async (state) => {
      setPurchase(state);
      expect((await postPurchase(user, token)).json().isPremium).toBe(false);
      expect(isAcknowledged()).toBe(false);
    },
  );

  it('rejects an unknown token and another product', async () => {
    expectApiError(await postPurchase(user, 'unknown/token?'), 'invalid_purchase');
    setPurchase('ACTIVE', { productId: 'sticker_pack' });
    expectApiError(await postPurchase(user, token), 'invalid_purchase');
  });

  it("rejects another account's token", async () => {
    const otherUser = await createTestUser(testApp);
    expectApiError(await postPurchase(otherUser, token), 'purchase_owned_by_other_account');
    expect(await getPremiumExpiry(otherUser)).toBeNull();
  });

  it('retires the linked purchase once its replacement is active, and keeps its owner', async () => {
    setPurchase('ACTIVE', { expiryTime: AUGUST_10 });
    await postPurchase(user, token);
    const replacement = {
      purchaseToken: randomUUID(),
      linkedPurchaseToken: token,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'not-a-uuid' },
    };
    const message = { subscriptionNotification: { purchaseToken: replacement.purchaseToken } };
    setPurchase('PENDING', replacement);
    await publishMessage(message);
    expect(await getPremiumExpiry(user)).toBe(AUGUST_10);

    setPurchase('ACTIVE', replacement);
    await publishMessage(message);
    await postPurchase(user, token);
    expect(await getPremiumExpiry(user)).toBe(JULY_10);
  });

  it.each([403, 503])(
    'returns store_unavailable after a %i, keeps premium, and logs no token',
    async (statusCode) => {
      await postPurchase(user, token);
      playApi.failureStatuses.get.push(statusCode, statusCode);
      expectApiError(await postPurchase(user, token), 'store_unavailable');
      expectApiError(await publishMessage(), 'store_unavailable');
      expect(await getPremiumExpiry(user)).toBe(JULY_10);
      expect(testApp.logLines.join()).not.toContain(token);
    },
  );

  it('grants premium when the acknowledgement fails, and has the notification repeated', async () => {
    playApi.failureStatuses.acknowledge.push(503, 503);
    expect((await postPurchase(user, token)).json().isPremium).toBe(true);
    expectApiError(await publishMessage(), 'store_unavailable');
    await publishMessage();
    expect(isAcknowledged()).toBe(true);
  });
});

describe('notifications', () => {
  it('applies the fetched state, whatever a late notification says', async () => {
    await postPurchase(user, token);
    setPurchase('ACTIVE', { expiryTime: AUGUST_10 });
    const expiredType = 13;
    await publishMessage({
      subscriptionNotification: { purchaseToken: token, notificationType: expiredType },
    });
    expect(await getPremiumExpiry(user)).toBe(AUGUST_10);
  });

  it('ends premium on a refund, despite a replayed token and a slow earlier response', async () => {
    await postPurchase(user, token);
    const earlierState = await store.verifyPurchase(token);
    setPurchase('EXPIRED');
    await publishMessage({ voidedPurchaseNotification: { purchaseToken: token } });
    expect(await getPremiumExpiry(user)).toBeNull();

    await postPurchase(user, token);
    await applySubscriptionState(testApp.database, 'google', earlierState!);
    expect(await getPremiumExpiry(user)).toBeNull();
  });

  it.each([{ testNotification: {} }, { subscriptionNotification: { purchaseToken: 'unknown' } }])(
    'answers 200 to %j, so that it is not repeated',
    async (message) => {
      expect((await publishMessage(message)).statusCode).toBe(200);
    },
  );

  it('rejects a wrong token parameter and a malformed message', async () => {
    expectApiError(await publishMessage(undefined, 'wrong'), 'forbidden');
    expectApiError(
      await postNotification({ message: { data: 'not JSON' } }, { token: NOTIFICATION_TOKEN }),
      'invalid_request',
    );
    expect(await getPremiumExpiry(user)).toBeNull();
  });
});
