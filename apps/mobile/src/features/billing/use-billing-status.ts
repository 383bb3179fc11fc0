import { billingStatusSchema, type BillingStatus } from '@meal-logging/domain/billing';
import useSWR, { type SWRResponse } from 'swr';
import { useServices } from '../../services/services-provider';
import { requireToken, useAccount } from '../session/session-context';
import { useBillingContext } from './billing-context';

export function useBillingStatus(): SWRResponse<BillingStatus, unknown> {
  const { apiClient } = useServices();
  const account = useAccount();
  // A purchase changes the expiry, and `managementUrl` with it.
  const premiumExpiresAt = useBillingContext().status?.entitlement.premiumExpiresAt ?? null;
  return useSWR(
    ['billingStatus', premiumExpiresAt],
    () =>
      apiClient.requestJson(
        { method: 'GET', path: '/billing/status', token: requireToken(account) },
        billingStatusSchema,
      ),
    { shouldRetryOnError: false, keepPreviousData: true },
  );
}
