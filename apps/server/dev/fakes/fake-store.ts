import { createHash } from 'node:crypto';
import { PLAN_PERIODS } from '@meal-logging/domain/billing';
import { addMonths } from 'date-fns/addMonths';
import { date, object, string } from 'yup';
import { parseInput } from '../../src/http/parse-input.ts';
import type { Store } from '../../src/modules/billing/store.ts';

const purchaseTokenSchema = object({
  period: string().oneOf(PLAN_PERIODS).required(),
  accountId: string().uuid().required(),
  purchasedAt: date().required(),
}).json();

/** Accepts the unsigned tokens of the app's `FakeBilling`. A test purchase lasts one period and does not renew. */
export function createFakeStore(): Store {
  return {
    name: 'test',
    managementUrl: null,
    async verifyPurchase(purchaseToken) {
      const { period, accountId, purchasedAt } = parseInput(purchaseTokenSchema, purchaseToken);
      const expiresAt = addMonths(purchasedAt, period === 'yearly' ? 12 : 1);
      const id = createHash('sha256').update(purchaseToken).digest('hex');
      return { id, accountId, purchasedAt, observedAt: purchasedAt, expiresAt };
    },
    verifyNotification: async () => null,
  };
}
