import { expect, it } from 'vitest';
import { FakeBilling } from '../../../test/fakes/fake-billing';
import { FakeBillingServer } from '../../../test/fakes/fake-billing-server';
import { buyPlan } from './purchases';

const PLAN = { period: 'monthly', description: '', displayPrice: '$5', price: 5 } as const;

function createContext(token: string | null = 'token') {
  const server = new FakeBillingServer();
  const account = { userId: 'user-1', email: 'user@example.com', token };
  return { server, account, apiClient: server.apiClient, billing: new FakeBilling() };
}

it('submits an unconfirmed purchase again instead of charging twice', async () => {
  const context = createContext();
  context.server.purchaseErrorCode = 'database_unavailable';
  expect(await buyPlan(context, PLAN)).toBe('unconfirmed');
  context.server.purchaseErrorCode = null;
  expect(await buyPlan(context, { ...PLAN, period: 'yearly' })).toBe('verified');
  expect(context.billing.purchases).toMatchObject([{ isFinished: true }]);
});

it('leaves a rejected purchase unfinished', async () => {
  const context = createContext();
  context.server.purchaseErrorCode = 'purchase_owned_by_other_account';
  await expect(buyPlan(context, PLAN)).rejects.toMatchObject({ code: 'purchase_owned_by_other_account' });
  expect(context.billing.purchases).toMatchObject([{ isFinished: false }]);
});

it('starts no purchase without a token', async () => {
  const context = createContext(null);
  await expect(buyPlan(context, PLAN)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(context.billing.purchases).toEqual([]);
});
