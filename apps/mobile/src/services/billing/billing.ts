import type { PlanPeriod } from '@meal-logging/domain/billing';

/** A subscription as the store sells it, in the user's own language and currency. */
export interface Plan {
  period: PlanPeriod;
  description: string;
  displayPrice: string;
  price: number | null;
  /** Google Play's identifier of the offer that has this price. */
  offerToken?: string;
}

/** A paid purchase. It grants nothing until the server has verified `token`. */
export interface StorePurchase {
  token: string;
  /** The user id that it was bought for. Null if it was bought outside the app, as with an offer code. */
  accountId: string | null;
  isFinished: boolean;
  /** Confirms delivery. The App Store repeats an unfinished purchase; Google Play refunds it after 3 days. */
  finish: () => Promise<void>;
}

/** The device's store. Every failure is an AppError: `canceled` or `store_unavailable`. */
export interface Billing {
  /** The store's name in the server's routes. Null where nothing can be bought. */
  readonly storeName: string | null;
  listPlans(): Promise<Plan[]>;
  /** Resolves to null if the payment awaits approval. It then arrives through `subscribeToPurchases`. */
  requestPurchase(plan: Plan, accountId: string): Promise<StorePurchase | null>;
  /** The active and the unfinished purchases of the store account. Shows no prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Like `listPurchases`, after a refresh that may ask for the store account's password. */
  restorePurchases(): Promise<StorePurchase[]>;
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
}
