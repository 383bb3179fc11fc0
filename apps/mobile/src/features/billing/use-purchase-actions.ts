import { useState } from 'react';
import type { ErrorCode } from '../../services/app-error';
import type { Plan } from '../../services/billing/billing';
import { useServices } from '../../services/services-provider';
import { useAsyncAction } from '../../ui/use-async-action';
import { useAccount } from '../session/session-context';
import { useBillingContext } from './billing-context';
import { buyPlan, restorePurchases, type PurchaseContext } from './purchases';

type Operation = 'purchase' | 'restore';
type Outcome = 'active' | 'inactive' | 'pending' | 'unconfirmed';

export interface PurchaseActions {
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
  pendingOperation: Operation | null;
  outcome: Outcome | null;
  errorCode: ErrorCode | null;
}

/** Runs one store operation at a time. */
export function usePurchaseActions(): PurchaseActions {
  const { apiClient, billing } = useServices();
  const context: PurchaseContext = { apiClient, billing, account: useAccount() };
  const { fetchStatus } = useBillingContext();
  const [lastOperation, setLastOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { run, isPending, errorCode } = useAsyncAction(
    async (operation: Operation, runOperation: () => Promise<Outcome>) => {
      setLastOperation(operation);
      setOutcome(null);
      setOutcome(await runOperation());
    },
  );

  async function fetchOutcome(): Promise<Outcome> {
    return (await fetchStatus()).entitlement.isPremium ? 'active' : 'inactive';
  }

  async function runPurchase(plan: Plan): Promise<Outcome> {
    const result = await buyPlan(context, plan);
    return result === 'verified' ? fetchOutcome().catch(() => 'unconfirmed') : result;
  }

  async function runRestore(): Promise<Outcome> {
    try {
      await restorePurchases(context);
    } catch (error) {
      // The account may be premium through another store, whatever this device's store says.
      if ((await fetchOutcome()) === 'active') return 'active';
      throw error;
    }
    return fetchOutcome();
  }

  return {
    startPurchase: (plan) => run('purchase', () => runPurchase(plan)),
    startRestore: () => run('restore', runRestore),
    pendingOperation: isPending ? lastOperation : null,
    outcome,
    errorCode,
  };
}
