import useSWR from 'swr';
import { getErrorCode, type ErrorCode } from '../../services/app-error';
import type { Plan } from '../../services/billing/billing';
import { useServices } from '../../services/services-provider';
import { useBillingStatus } from './use-billing-status';

export interface PlanOffer {
  hasDeviceStore: boolean;
  /** Undefined until the server has confirmed that it can verify a purchase and the store has sent its prices. */
  plans: Plan[] | undefined;
  errorCode: ErrorCode | null;
  reloadOffer: () => void;
}

export function usePlanOffer(): PlanOffer {
  const { billing } = useServices();
  const statusQuery = useBillingStatus();
  const plansQuery = useSWR<Plan[], unknown>('plans', () => billing.listPlans(), {
    shouldRetryOnError: false,
  });
  const hasDeviceStore = billing.storeName !== null;
  const isStoreConfigured = statusQuery.data?.storeNames.some(
    (storeName) => !hasDeviceStore || storeName === billing.storeName,
  );
  const error = statusQuery.error ?? plansQuery.error;
  const queryErrorCode = error ? getErrorCode(error) : null;
  return {
    hasDeviceStore,
    plans: isStoreConfigured && !error ? plansQuery.data : undefined,
    errorCode: isStoreConfigured === false ? 'store_not_configured' : queryErrorCode,
    reloadOffer() {
      void statusQuery.mutate();
      void plansQuery.mutate();
    },
  };
}
