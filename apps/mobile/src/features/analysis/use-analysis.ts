import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../services/services-provider';
import { useAsyncAction } from '../../ui/use-async-action';
import { useBillingContext } from '../billing/billing-context';
import { useQuota } from '../billing/use-quota';
import type { Draft } from '../drafts/draft';
import { useGoal } from '../goals/use-goal';
import { useAccount } from '../session/session-context';
import { useToday } from '../session/use-today';
import { analyzeDraft } from './analyze-draft';

interface Analysis {
  startAnalysis: () => void;
  cancelAnalysis: () => void;
  /** Opens Review with the photos and no analysis. */
  enterManually: () => void;
  isCheckingQuota: boolean;
}

export function useAnalysis(draft: Draft): Analysis {
  const services = useServices();
  const account = useAccount();
  const { dietTags } = useGoal(useToday());
  const quota = useQuota('analyses');
  const { analysisTimeoutMs } = useBillingContext();
  const activeController = useRef<AbortController | null>(null);

  function enterManually(): void {
    draft.addFoods([]);
  }

  async function runAnalysis(): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const errorCode = await analyzeDraft(draft, { services, account, dietTags, signal, analysisTimeoutMs });
    activeController.current = null;
    if (errorCode === null) quota.reportSuccess();
    else if (errorCode === 'quota_exceeded') quota.reportQuotaExceeded(runAnalysis, enterManually);
  }

  const { run: startAnalysis, isPending: isCheckingQuota } = useAsyncAction(async () => {
    // The request with a stored key may be the one that used the last unit; repeating it is free.
    if (draft.state.idempotencyKey) void runAnalysis();
    else await quota.runWithinQuota(runAnalysis, enterManually);
  });

  // A stored status of `analyzing` means that the app was terminated during the request.
  const resumeAnalysis = useEffectEvent(() => {
    if (draft.state.status === 'analyzing') void runAnalysis();
  });
  useEffect(() => {
    resumeAnalysis();
    return () => activeController.current?.abort();
  }, []);

  return {
    startAnalysis,
    enterManually,
    isCheckingQuota,
    cancelAnalysis: () => activeController.current?.abort(),
  };
}
