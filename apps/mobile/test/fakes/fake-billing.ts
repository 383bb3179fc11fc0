import type { Billing, Plan, StorePurchase } from '../../src/services/billing/billing';

const DESCRIPTION = 'Test purchase. Nothing is charged.';

/** A store that approves every purchase. Only the server's dev entry accepts its tokens. */
export class FakeBilling implements Billing {
  storeName: string | null = 'test';
  readonly purchases: StorePurchase[] = [];
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  async listPlans(): Promise<Plan[]> {
    return [
      { period: 'monthly', description: DESCRIPTION, displayPrice: '$4.99', price: 4.99 },
      { period: 'yearly', description: DESCRIPTION, displayPrice: '$39.99', price: 39.99 },
    ];
  }

  async requestPurchase({ period }: Pick<Plan, 'period'>, accountId: string | null) {
    const purchase: StorePurchase = {
      token: JSON.stringify({ period, accountId, purchasedAt: new Date() }),
      accountId,
      isFinished: false,
      async finish() {
        purchase.isFinished = true;
      },
    };
    this.purchases.push(purchase);
    for (const listener of this.listeners) listener(purchase);
    return purchase;
  }

  async listPurchases() {
    return this.purchases;
  }

  restorePurchases() {
    return this.listPurchases();
  }

  subscribeToPurchases(listener: (purchase: StorePurchase) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
