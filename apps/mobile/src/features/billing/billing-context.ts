import type { QuotaKind } from '@meal-logging/domain';
import { useEffect, useEffectEvent } from 'react';
import { createRequiredContext } from '../../ui/required-context';
import type { QuotaCache } from './use-quota-cache';

/** What the user was doing when an exhausted quota opened the Paywall. */
export interface BlockedAction {
  kind: QuotaKind;
  /** Called once the account is premium. */
  resume: () => void;
  /** Continues the meal in progress without analysis. */
  enterManually?: () => void;
}

interface BillingContext extends QuotaCache {
  blockedAction: BlockedAction | null;
  setBlockedAction: (blockedAction: BlockedAction | null) => void;
}

export const [BillingContextProvider, useBillingContext] =
  createRequiredContext<BillingContext>('BillingProvider');

/** Also revalidates the status on mount, since another device may have used the quota or subscribed. */
export function useFreshBillingContext(): BillingContext {
  const context = useBillingContext();
  const revalidateStatus = useEffectEvent(context.revalidateStatus);
  useEffect(() => revalidateStatus(), []);
  return context;
}
