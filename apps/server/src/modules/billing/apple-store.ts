import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { isPremiumProduct } from '@meal-logging/domain/billing';
import { object, string } from 'yup';
import { ApiError } from '../../api-error.ts';
import { parseInput } from '../../http/parse-input.ts';
import type { Store, SubscriptionState } from './store.ts';

interface AppleStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder whether a signing certificate was revoked. */
  enableOnlineChecks: boolean;
}

type Verification = (verifier: SignedDataVerifier) => Promise<SubscriptionState | null>;

const notificationSchema = object({ signedPayload: string().required() }).required();

/** A Sandbox notification has no `appAppleId`, so the Production verifier reports the wrong app for it. */
const SANDBOX_DATA_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

function convertTransaction(
  transaction: JWSTransactionDecodedPayload,
  observedAtMs: number = 0,
  graceExpiryMs: number = 0,
): SubscriptionState | null {
  const { originalTransactionId, productId, purchaseDate, expiresDate, revocationDate } = transaction;
  if (!isPremiumProduct(productId) || !originalTransactionId || !purchaseDate || !expiresDate) return null;
  return {
    // The two environments number their transactions independently.
    id: `${transaction.environment}:${originalTransactionId}`,
    accountId: transaction.appAccountToken?.toLowerCase(),
    expiresAt: revocationDate ? null : new Date(Math.max(expiresDate, graceExpiryMs)),
    purchasedAt: new Date(purchaseDate),
    observedAt: new Date(observedAtMs),
  };
}

function convertVerificationError(error: unknown): unknown {
  if (!(error instanceof VerificationException)) return error;
  return error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? new ApiError('store_unavailable', "Apple's OCSP responder is unavailable", { cause: error })
    : new ApiError(
        'invalid_purchase',
        `the signed data failed verification (${VerificationStatus[error.status]})`,
      );
}

export function createAppleStore(options: AppleStoreOptions): Store {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  // The environment never comes from the payload: for Xcode and LocalTesting the library checks no signature.
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review and TestFlight buy in Sandbox and use the production server. */
  function runVerification(verifyData: Verification): Promise<SubscriptionState | null> {
    return verifyData(productionVerifier)
      .catch((error: unknown) =>
        error instanceof VerificationException && SANDBOX_DATA_STATUSES.includes(error.status)
          ? verifyData(sandboxVerifier)
          : Promise.reject(error),
      )
      .catch((error: unknown) => Promise.reject(convertVerificationError(error)));
  }

  return {
    name: 'apple',
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    verifyPurchase: (purchaseToken) =>
      runVerification(async (verifier) => {
        const transaction = await verifier.verifyAndDecodeTransaction(purchaseToken);
        // A transaction alone shows no grace period, so unless it shows a refund, any notification outranks it.
        return convertTransaction(transaction, transaction.revocationDate ? transaction.signedDate : 0);
      }),

    async verifyNotification({ body }) {
      const { signedPayload } = parseInput(notificationSchema, body);
      return runVerification(async (verifier) => {
        // Every notification type carries the whole state, so the type itself is not needed.
        const { data, signedDate } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        const renewalInfo =
          data.status === Status.BILLING_GRACE_PERIOD && data.signedRenewalInfo
            ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
            : undefined;
        return convertTransaction(transaction, signedDate, renewalInfo?.gracePeriodExpiresDate);
      });
    },
  };
}
