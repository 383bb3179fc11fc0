import { DEFAULT_ANALYSIS_TIMEOUT_MS } from '@meal-logging/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../services/services-provider';
import type { Draft } from '../drafts/draft';
import { useGoal } from '../goals/use-goal';
import { useAccount } from '../session/session-context';
import { useToday } from '../session/use-today';
import { analyzeDraft } from './analyze-draft';

interface Analysis {
  startAnalysis: () => void;
  cancelAnalysis: () => void;
}

export function useAnalysis(draft: Draft): Analysis {
  const services = useServices();
  const account = useAccount();
  const { dietTags } = useGoal(useToday());
  const activeController = useRef<AbortController | null>(null);

  async function startAnalysis(): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    await analyzeDraft(draft, {
      services,
      account,
      dietTags,
      signal,
      analysisTimeoutMs: DEFAULT_ANALYSIS_TIMEOUT_MS,
    });
    activeController.current = null;
  }

  // A stored status of `analyzing` means that the app was terminated during the request.
  const resumeAnalysis = useEffectEvent(() => {
    if (draft.state.status === 'analyzing') void startAnalysis();
  });
  useEffect(() => {
    resumeAnalysis();
    return () => activeController.current?.abort();
  }, []);

  return { startAnalysis, cancelAnalysis: () => activeController.current?.abort() };
}
