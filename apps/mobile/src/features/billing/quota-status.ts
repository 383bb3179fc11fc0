import type { Entitlement, QuotaKind, UsageResponse } from '@meal-logging/domain';

/** The server's last answers. They only save requests: the server checks the quota again for each one. */
export interface QuotaStatus {
  usage: UsageResponse;
  entitlement: Entitlement;
  fetchedAt: string;
}

const ENTITLEMENT_MAX_AGE_MS = 24 * 60 * 60 * 1000;

export function hasPremium(status: QuotaStatus | null, now: Date): boolean {
  if (!status?.entitlement.isPremium || !status.entitlement.premiumExpiresAt) return false;
  const cacheExpiryMs = Date.parse(status.fetchedAt) + ENTITLEMENT_MAX_AGE_MS;
  return now.getTime() < Math.min(Date.parse(status.entitlement.premiumExpiresAt), cacheExpiryMs);
}

/** Null when no limit is known: for a subscriber, or before the first answer of the server. */
export function getRemainingCount(status: QuotaStatus | null, kind: QuotaKind, now: Date): number | null {
  if (!status || hasPremium(status, now)) return null;
  const { usage } = status;
  const usedCount = now < new Date(usage.resetAt) ? usage[kind] : 0;
  return Math.max(0, usage.dailyLimit - usedCount);
}

export function incrementUsage(status: QuotaStatus, kind: QuotaKind): QuotaStatus {
  return { ...status, usage: { ...status.usage, [kind]: status.usage[kind] + 1 } };
}

/** Applies a 429 `quota_exceeded`, which also proves that the account is not premium. */
export function exhaustQuota(status: QuotaStatus, kind: QuotaKind): QuotaStatus {
  return {
    ...status,
    usage: { ...status.usage, [kind]: status.usage.dailyLimit },
    entitlement: { ...status.entitlement, isPremium: false },
  };
}
