import { useEffect, useEffectEvent } from 'react';
import type { StorePurchase } from '../../services/billing/billing';
import { useServices } from '../../services/services-provider';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useAccount } from '../session/session-context';
import { replayPurchases } from './purchases';
import { hasPremium } from './quota-status';
import type { QuotaCache } from './use-quota-cache';

/**
 * Delivers purchases that the Paywall did not: interrupted ones, payments approved later, and renewals whose
 * notification the server missed. After a failure the store still has them for the next foreground.
 */
export function usePurchaseReplay({ status, revalidateStatus }: QuotaCache): void {
  const { apiClient, billing } = useServices();
  const account = useAccount();

  async function deliverPurchases(purchases: StorePurchase[]): Promise<void> {
    const isPremium = hasPremium(status, new Date());
    const duePurchases = purchases.filter(({ isFinished }) => !isFinished || !isPremium);
    if (await replayPurchases({ apiClient, billing, account }, duePurchases)) revalidateStatus();
  }

  const handlePurchase = useEffectEvent((purchase: StorePurchase) => {
    deliverPurchases([purchase]).catch(console.info);
  });
  useEffect(() => billing.subscribeToPurchases((purchase) => handlePurchase(purchase)), [billing]);
  useForegroundEffect(() => void billing.listPurchases().then(deliverPurchases).catch(console.info));
}
