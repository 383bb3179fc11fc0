import { entitlementSchema } from '@meal-logging/domain';
import type { TestApp } from './test-app.ts';
import type { TestUser } from './test-user.ts';

export function createBillingClient({ app }: TestApp, storeName: string) {
  return {
    postPurchase: ({ headers }: Partial<TestUser>, purchaseToken: unknown) =>
      app.inject({
        method: 'POST',
        url: `/billing/${storeName}/purchases`,
        headers,
        body: { purchaseToken },
      }),

    postNotification: (body: object, query: Record<string, string> = {}) =>
      app.inject({ method: 'POST', url: `/billing/${storeName}/notifications`, query, body }),

    getStatus: async ({ headers }: TestUser) =>
      (await app.inject({ url: '/billing/status', headers })).json(),

    /** Null for a free account. */
    async getPremiumExpiry({ headers }: TestUser) {
      const response = await app.inject({ url: '/entitlement', headers });
      const { isPremium, premiumExpiresAt } = entitlementSchema.validateSync(response.json());
      return isPremium ? premiumExpiresAt : null;
    },
  };
}
