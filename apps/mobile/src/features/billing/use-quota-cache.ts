import { DEFAULT_ANALYSIS_TIMEOUT_MS, entitlementSchema, usageResponseSchema } from '@meal-logging/domain';
import { useEffect, useState } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';
import type { ApiClient } from '../../services/api/api-client';
import { useServices } from '../../services/services-provider';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { requireToken, useAccount, type ActiveAccount } from '../session/session-context';
import { useLocalValue } from '../session/use-local-query';
import type { QuotaStatus } from './quota-status';

export interface QuotaCache {
  status: QuotaStatus | null;
  /** How long the server waits for its model. */
  analysisTimeoutMs: number;
  /** Advances while the app is open, so that an expiry or the daily reset appears without a request. */
  now: Date;
  /** Rejects when the server cannot be reached. */
  fetchStatus: () => Promise<QuotaStatus>;
  /** Fetches in the background. A failure keeps the cached status. */
  revalidateStatus: () => void;
  /** Applies `changeStatus` at once, then revalidates. */
  updateStatus: (changeStatus: (status: QuotaStatus) => QuotaStatus) => void;
}

const CACHE_KEY = 'quotaStatus';
const CLOCK_INTERVAL_MS = 30_000;

/** SWR's own triggers are browser events, so the effects below replace them. */
const SWR_OPTIONS: SWRConfiguration = {
  revalidateOnMount: false,
  revalidateOnFocus: false,
  shouldRetryOnError: false,
};

async function fetchQuotaStatus(apiClient: ApiClient, account: ActiveAccount): Promise<QuotaStatus> {
  const token = requireToken(account);
  const [usage, entitlement] = await Promise.all([
    apiClient.requestJson({ method: 'GET', path: '/usage', token }, usageResponseSchema),
    apiClient.requestJson({ method: 'GET', path: '/entitlement', token }, entitlementSchema),
  ]);
  return { usage, entitlement, fetchedAt: new Date().toISOString() };
}

/** SWR discards responses that arrive out of order; SQLite carries the last one across a restart. */
export function useQuotaCache(): QuotaCache {
  const { apiClient } = useServices();
  const account = useAccount();
  const { localValues } = account.repositories;
  const [now, setNow] = useState(() => new Date());
  const storedStatus = useLocalValue<QuotaStatus>(CACHE_KEY) ?? undefined;
  const { data, mutate } = useSWR<QuotaStatus>(
    CACHE_KEY,
    () => fetchQuotaStatus(apiClient, account),
    SWR_OPTIONS,
  );

  useEffect(() => {
    if (data) localValues.put(CACHE_KEY, data).catch(console.warn);
  }, [data, localValues]);
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useForegroundEffect(revalidateStatus);

  function revalidateStatus(): void {
    setNow(new Date());
    void mutate();
  }

  const status = data ?? storedStatus ?? null;
  return {
    status,
    analysisTimeoutMs: status?.usage.analysisTimeoutMs ?? DEFAULT_ANALYSIS_TIMEOUT_MS,
    now,
    revalidateStatus,
    async fetchStatus() {
      const fetchedStatus = await fetchQuotaStatus(apiClient, account);
      setNow(new Date());
      await mutate(fetchedStatus, { revalidate: false });
      return fetchedStatus;
    },
    updateStatus: (changeStatus) =>
      void mutate((cachedStatus = storedStatus) => cachedStatus && changeStatus(cachedStatus)),
  };
}
