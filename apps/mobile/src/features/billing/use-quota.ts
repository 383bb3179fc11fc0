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
  const { status, fetchStatus, revalidateStatus, updateStatus, setBlockedAction } = useBillingContext();
  const navigation = useNavigation();

  function isExhausted(quotaStatus: QuotaStatus | null): boolean {
    return getRemainingCount(quotaStatus, kind, new Date()) === 0;
  }

  function openPaywall(resume: () => void, enterManually?: () => void): void {
    setBlockedAction({ kind, resume, enterManually });
    router.navigate('/paywall');
  }

  return {
    async runWithinQuota(action, enterManually) {
      if (!isExhausted(status)) return action();
      // The subscription may have renewed since the entitlement was cached.
      const currentStatus = status?.entitlement.isPremium ? await fetchStatus().catch(() => status) : status;
      // The user may have left the screen during that request.
      if (!navigation.isFocused()) return;
      if (!isExhausted(currentStatus)) return action();
      revalidateStatus();
      openPaywall(action, enterManually);
    },
    reportSuccess: () => updateStatus((cachedStatus) => incrementUsage(cachedStatus, kind)),
    reportQuotaExceeded(action, enterManually) {
      updateStatus((cachedStatus) => exhaustQuota(cachedStatus, kind));
      if (navigation.isFocused()) openPaywall(action, enterManually);
    },
  };
}
