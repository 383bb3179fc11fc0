import type { QuotaKind } from '@meal-logging/domain';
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
