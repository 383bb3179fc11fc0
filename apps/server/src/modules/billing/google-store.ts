import { createHash, timingSafeEqual } from 'node:crypto';
import { androidpublisher, type androidpublisher_v3 as AndroidPublisher } from '@googleapis/androidpublisher';
import { isPremiumProduct } from '@meal-logging/domain/billing';
import { object, string } from 'yup';
import { ApiError } from '../../api-error.ts';
import { parseInput } from '../../http/parse-input.ts';
import type { Store, SubscriptionState } from './store.ts';

interface GoogleStoreOptions extends Pick<AndroidPublisher.Options, 'auth' | 'rootUrl'> {
  packageName: string;
  /** The `token` query parameter of the Pub/Sub push endpoint. */
  notificationToken: string;
  now: () => Date;
}

/** A verification and an acknowledgement together stay within the app's request timeout of 15 s. */
const REQUEST_TIMEOUT_MS = 7000;

/** A canceled subscription has only stopped renewing. */
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

/** The Play API's answers for a malformed, unknown or long-expired token. */
const UNKNOWN_TOKEN_STATUSES: unknown[] = [400, 404, 410];

const querySchema = object({ token: string().default('') });
const pushMessageSchema = object({ message: object({ data: string().required() }) }).required();
const purchaseReferenceSchema = object({ purchaseToken: string() });
const notificationSchema = object({
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
}).json();

function getFailureReason(error: unknown): number | string | undefined {
  const { status, code } = error as { status?: number; code?: string };
  return status ?? code;
}

/** The client's error is not attached as the cause: its message can quote the URL, which holds the purchase token. */
function createOutageError(error: unknown): ApiError {
  return new ApiError('store_unavailable', `the request to Google Play failed (${getFailureReason(error)})`);
}

/** Google's OAuth endpoint also answers 400, for a revoked key, and that says nothing about the purchase. */
function isUnknownTokenError(error: unknown): boolean {
  const requestUrl = String((error as { config?: { url?: URL } }).config?.url);
  return requestUrl.includes('/purchases/') && UNKNOWN_TOKEN_STATUSES.includes(getFailureReason(error));
}

function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

export function createGoogleStore({
  packageName,
  notificationToken,
  now,
  ...clientOptions
}: GoogleStoreOptions): Store {
  const { purchases } = androidpublisher({
    ...clientOptions,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
  });

  async function acknowledgePurchase(token: string, subscriptionId: string): Promise<void> {
    await purchases.subscriptions
      .acknowledge({ packageName, subscriptionId, token, requestBody: {} })
      .catch((error: unknown) => Promise.reject(createOutageError(error)));
  }

  async function fetchSubscription(token: string): Promise<SubscriptionState | null> {
    // Taken before the request, so that a slow response cannot overwrite the state from a later request.
    const observedAt = now();
    const purchase = await purchases.subscriptionsv2.get({ packageName, token }).then(
      (response) => response.data,
      (error: unknown) => (isUnknownTokenError(error) ? null : Promise.reject(createOutageError(error))),
    );
    // In a deferred change of plan, the next plan is a line item without an expiry.
    const lineItems = purchase?.lineItems?.filter(({ productId }) => isPremiumProduct(productId)) ?? [];
    const productId = lineItems[0]?.productId;
    if (!purchase || !productId) return null;

    const state: SubscriptionState = {
      id: token,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      expiresAt: null,
      // Each response is the current state, so `observedAt` alone orders them.
      purchasedAt: observedAt,
      observedAt,
    };
    if (!ENTITLED_STATES.includes(purchase.subscriptionState ?? '')) return state;
    const isAcknowledged = purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      ...state,
      expiresAt: new Date(
        Math.max(...lineItems.map(({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0))),
      ),
      replacedId: purchase.linkedPurchaseToken ?? undefined,
      acknowledge: isAcknowledged ? undefined : () => acknowledgePurchase(token, productId),
    };
  }

  return {
    name: 'google',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    verifyPurchase: fetchSubscription,

    /** A notification is unsigned, so it only names the purchase to fetch. The token protects the Play API quota. */
    async verifyNotification({ body, query }) {
      if (!timingSafeEqual(hashSecret(parseInput(querySchema, query).token), hashSecret(notificationToken))) {
        throw new ApiError('forbidden', 'the token parameter must equal GOOGLE_NOTIFICATION_TOKEN');
      }
      const messageText = Buffer.from(parseInput(pushMessageSchema, body).message.data, 'base64').toString();
      const { subscriptionNotification, voidedPurchaseNotification } = parseInput(
        notificationSchema,
        messageText,
      );
      const purchaseToken =
        subscriptionNotification.purchaseToken ?? voidedPurchaseNotification.purchaseToken;
      return purchaseToken ? fetchSubscription(purchaseToken) : null;
    },
  };
}
