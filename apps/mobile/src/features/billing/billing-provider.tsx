import { useState, type ReactNode } from 'react';
import { BillingContextProvider, type BlockedAction } from './billing-context';
import { usePurchaseReplay } from './use-purchase-replay';
import { useQuotaCache } from './use-quota-cache';

export function BillingProvider({ children }: { children: ReactNode }): ReactNode {
  const quotaCache = useQuotaCache();
  usePurchaseReplay(quotaCache);
  const [blockedAction, setBlockedAction] = useState<BlockedAction | null>(null);
  return (
    <BillingContextProvider value={{ ...quotaCache, blockedAction, setBlockedAction }}>
      {children}
    </BillingContextProvider>
  );
}
