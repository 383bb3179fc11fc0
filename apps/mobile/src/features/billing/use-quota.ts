import type { QuotaKind } from '@meal-logging/domain';
import { router, useNavigation } from 'expo-router';
import { useBillingContext } from './billing-context';
import { exhaustQuota, getRemainingCount, incrementUsage, type QuotaStatus } from './quota-status';

interface Quota {
  /** Calls `action` unless the quota is known to be exhausted. Then the Paywall opens, and a purchase calls it. */
  runWithinQuota: (action: () => void, enterManually?: () => void) => Promise<void>;
  reportSuccess: () => void;
  /** For a 429 `quota_exceeded`: opens the Paywall, and a purchase calls `action`. */
  reportQuotaExceeded: (action: () => void, enterManually?: () => void) => void;
}

export function useQuota(kind: QuotaKind): Quota {
  const { status, fetchStatus, updateStatus, setBlockedAction } = useBillingContext();
  const navigation = useNavigation();

  function isExhausted(quotaStatus: QuotaStatus | null): boolean {
    return getRemainingCount(quotaStatus, kind, new Date()) === 0;
  }

  function openPaywall(resume: () => void, enterManually?: () => void): void {
    // The user may have left the screen during a request.
    if (!navigation.isFocused()) return;
    setBlockedAction({ kind, resume, enterManually });
    router.navigate('/paywall');
  }

  return {
    async runWithinQuota(action, enterManually) {
      // The subscription may have renewed since the entitlement was cached.
      const isRenewalPossible = isExhausted(status) && status?.entitlement.isPremium;
      const currentStatus = isRenewalPossible ? await fetchStatus().catch(() => status) : status;
      if (isExhausted(currentStatus)) openPaywall(action, enterManually);
      else action();
    },
    reportSuccess: () => updateStatus((cachedStatus) => incrementUsage(cachedStatus, kind)),
    reportQuotaExceeded(action, enterManually) {
      updateStatus((cachedStatus) => exhaustQuota(cachedStatus, kind));
      openPaywall(action, enterManually);
    },
  };
}
