import { PLAN_PERIODS, PREMIUM_PRODUCT_IDS } from '@meal-logging/domain/billing';
import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';
import { AppError } from '../app-error';
import type { Billing, Plan, StorePurchase } from './billing';
import { convertProduct, convertPurchase, getAccountId } from './convert-store-data';

function hasErrorCode(error: unknown, ...codes: ExpoIap.ErrorCode[]): boolean {
  return codes.some((code) => code === (error as Partial<ExpoIap.PurchaseError> | null)?.code);
}

async function listPlans(): Promise<Plan[]> {
  const products = await ExpoIap.fetchProducts({ skus: Object.values(PREMIUM_PRODUCT_IDS), type: 'subs' });
  return PLAN_PERIODS.flatMap((period) => {
    const product = products?.find(({ id }) => id === PREMIUM_PRODUCT_IDS[period]);
    return (product && convertProduct(product, period)) ?? [];
  });
}

async function listPurchases(): Promise<StorePurchase[]> {
  const activePurchases = await ExpoIap.getAvailablePurchases();
  if (Platform.OS !== 'ios') return activePurchases.flatMap((purchase) => convertPurchase(purchase) ?? []);

  // StoreKit announces an unfinished transaction once per launch, possibly while another account is active.
  const unfinishedPurchases = await ExpoIap.getPendingTransactionsIOS();
  const unfinishedIds = new Set(unfinishedPurchases.map(({ id }) => id));
  return [...unfinishedPurchases, ...activePurchases.filter(({ id }) => !unfinishedIds.has(id))].flatMap(
    (purchase) => convertPurchase(purchase, !unfinishedIds.has(purchase.id)) ?? [],
  );
}

/**
 * The outcome normally reaches the listeners. StoreKit's answer to buying an active subscription again is a known
 * transaction, which expo-iap withholds from listeners and only returns, so both paths are read.
 */
function waitForPurchase({ period, offerToken }: Plan, accountId: string): Promise<ExpoIap.Purchase> {
  const sku = PREMIUM_PRODUCT_IDS[period];
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<ExpoIap.Purchase>((resolve, reject) => {
    subscriptions.push(
      ExpoIap.purchaseErrorListener(reject),
      ExpoIap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === sku && getAccountId(purchase) === accountId) resolve(purchase);
      }),
    );
    ExpoIap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountId },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      },
    }).then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function requestPurchase(plan: Plan, accountId: string): Promise<StorePurchase | null> {
  try {
    return convertPurchase(await waitForPurchase(plan, accountId));
  } catch (error) {
    if (hasErrorCode(error, ExpoIap.ErrorCode.DeferredPayment, ExpoIap.ErrorCode.Pending)) return null;
    const [ownedPurchase] = hasErrorCode(error, ExpoIap.ErrorCode.AlreadyOwned) ? await listPurchases() : [];
    if (!ownedPurchase) throw error;
    return ownedPurchase;
  }
}

export function createStoreBilling(): Billing {
  let connection: Promise<boolean> | null = null;

  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= ExpoIap.initConnection();
      if (!(await connection)) throw new Error('initConnection returned false');
      return await operation();
    } catch (error) {
      if (hasErrorCode(error, ExpoIap.ErrorCode.UserCancelled)) throw AppError.wrap(error, 'canceled');
      // The next call connects again, because Play drops the connection when its own app updates.
      connection = null;
      throw AppError.wrap(error, 'store_unavailable');
    }
  }

  return {
    storeName: Platform.OS === 'ios' ? 'apple' : 'google',
    listPlans: () => callStore(listPlans),
    requestPurchase: (plan, accountId) => callStore(() => requestPurchase(plan, accountId)),
    listPurchases: () => callStore(listPurchases),
    restorePurchases: () => callStore(() => ExpoIap.restorePurchases().then(listPurchases)),
    subscribeToPurchases(listener) {
      const subscription = ExpoIap.purchaseUpdatedListener((purchase) => {
        const paidPurchase = convertPurchase(purchase);
        if (paidPurchase) listener(paidPurchase);
      });
      return () => subscription.remove();
    },
  };
}
