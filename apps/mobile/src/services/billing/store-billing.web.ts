import { AppError } from '../app-error';
import type { Billing } from './billing';

/** A browser has no store. A subscription bought on a phone reaches it as the account's entitlement. */
export function createStoreBilling(): Billing {
  return {
    storeName: null,
    listPlans: async () => [],
    requestPurchase: () => Promise.reject(new AppError('store_unavailable', 'A browser has no store')),
    listPurchases: async () => [],
    restorePurchases: async () => [],
    subscribeToPurchases: () => () => undefined,
  };
}
