import { useState, type ReactNode } from 'react';
import { BillingContextProvider, type BlockedAction } from './billing-context';
import { useQuotaCache } from './use-quota-cache';

export function BillingProvider({ children }: { children: ReactNode }): ReactNode {
  const quotaCache = useQuotaCache();
  const [blockedAction, setBlockedAction] = useState<BlockedAction | null>(null);
  return (
    <BillingContextProvider value={{ ...quotaCache, blockedAction, setBlockedAction }}>
      {children}
    </BillingContextProvider>
  );
}
