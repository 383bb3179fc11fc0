/** What a store has confirmed about one subscription to a premium product. */
export interface SubscriptionState {
  /** The same across renewals. */
  id: string;
  /** The user id that the app attached to the purchase. */
  accountId: string | undefined;
  /** The end of access, including a grace period. Null when the subscription grants none, as after a refund. */
  expiresAt: Date | null;
  /** States are ordered by `purchasedAt`, then by `observedAt`. */
  purchasedAt: Date;
  observedAt: Date;
  /** The subscription that this one supersedes. */
  replacedId?: string;
  /** Set while the store awaits confirmation that an account has received the purchase. */
  acknowledge?: () => Promise<void>;
}

/** Both methods reject with `invalid_purchase` for unverifiable input, and with `store_unavailable` in an outage. */
export interface Store {
  /** The path segment of the store's routes. */
  name: string;
  /** The page where a subscriber cancels or changes plans. */
  managementUrl: string | null;
  /** Null unless the token names a premium subscription. */
  verifyPurchase(purchaseToken: string): Promise<SubscriptionState | null>;
  /** Null for a notification that concerns no premium subscription. */
  verifyNotification(request: { body: unknown; query: unknown }): Promise<SubscriptionState | null>;
}
