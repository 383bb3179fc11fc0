import { getErrorCode } from '../../services/app-error';
import type { Plan, StorePurchase } from '../../services/billing/billing';
import type { Services } from '../../services/services';
import { requireToken } from '../session/session-context';
import type { SignedInAccount } from '../session/session-store';

/** `account` is fixed when an operation starts, so switching accounts cannot redirect a purchase. */
export interface PurchaseContext extends Pick<Services, 'apiClient' | 'billing'> {
  account: SignedInAccount;
}

/** Finishes the purchase only once the server has stored it, so that the store keeps any other for a replay. */
async function submitPurchase(
  { apiClient, billing, account }: PurchaseContext,
  purchase: StorePurchase,
): Promise<void> {
  await apiClient.send({
    method: 'POST',
    path: `/billing/${billing.storeName}/purchases`,
    token: requireToken(account),
    body: { purchaseToken: purchase.token },
  });
  if (!purchase.isFinished) await purchase.finish().catch(console.warn);
}

/** Submits every purchase, then rejects with the first failure. */
async function submitPurchases(context: PurchaseContext, purchases: StorePurchase[]): Promise<void> {
  const results = await Promise.allSettled(purchases.map((purchase) => submitPurchase(context, purchase)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** `unconfirmed` means that the user has paid and the server has yet to verify it. */
export async function buyPlan(
  context: PurchaseContext,
  plan: Plan,
): Promise<'verified' | 'pending' | 'unconfirmed'> {
  const { billing, account } = context;
  // Nobody should pay while the purchase cannot be submitted, or while an earlier one awaits verification.
  requireToken(account);
  const unfinishedPurchase = (await billing.listPurchases()).find(
    ({ accountId, isFinished }) => accountId === account.userId && !isFinished,
  );
  const purchase = unfinishedPurchase ?? (await billing.requestPurchase(plan, account.userId));
  if (!purchase) return 'pending';
  try {
    await submitPurchase(context, purchase);
    return 'verified';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'invalid_purchase' || code === 'purchase_owned_by_other_account') throw error;
    return 'unconfirmed';
  }
}

/** The user asked for it, so purchases that name no account, or a deleted one, may be bound to this one. */
export async function restorePurchases(context: PurchaseContext): Promise<void> {
  await submitPurchases(context, await context.billing.restorePurchases());
}

/** Submits only what was bought for this account, since accounts share the device's store. True if there was any. */
export async function replayPurchases(
  context: PurchaseContext,
  purchases: StorePurchase[],
): Promise<boolean> {
  const ownPurchases = purchases.filter(({ accountId }) => accountId === context.account.userId);
  await submitPurchases(context, ownPurchases);
  return ownPurchases.length > 0;
}
