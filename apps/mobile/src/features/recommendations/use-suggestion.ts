import type { RecommendationRequest } from '@meal-logging/domain/recommendations';
import { useEffect, useRef } from 'react';
import type { RecommendationAttempt } from '../../services/api/meal-recommender';
import { getErrorCode, type ErrorCode } from '../../services/app-error';
import { useServices } from '../../services/services-provider';
import { useAsyncAction } from '../../ui/use-async-action';
import { useBillingContext } from '../billing/billing-context';
import { useQuota } from '../billing/use-quota';
import { requireToken, useAccount } from '../session/session-context';
import { useLocalValue } from '../session/use-local-query';
import { createIdeaSet, type IdeaSet } from './idea-set';

const STORAGE_KEY = 'ideas';

interface StoredIdeas {
  ideaSet?: IdeaSet;
  /** The server may have charged this attempt. Repeating it with its key returns the result without a second charge. */
  unansweredAttempt?: RecommendationAttempt;
}

interface Suggestion {
  isLoaded: boolean;
  ideaSet: IdeaSet | undefined;
  suggestMeals: (request: RecommendationRequest) => void;
  isPending: boolean;
  errorCode: ErrorCode | null;
}

export function useSuggestion(): Suggestion {
  const { mealRecommender, createId } = useServices();
  const account = useAccount();
  const quota = useQuota('recommendations');
  const { analysisTimeoutMs } = useBillingContext();
  const storedIdeas = useLocalValue<StoredIdeas>(STORAGE_KEY);
  const { ideaSet, unansweredAttempt } = storedIdeas ?? {};
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function storeIdeas(value: StoredIdeas): Promise<void> {
    return account.repositories.localValues.put(STORAGE_KEY, value);
  }

  const { run, isPending, errorCode } = useAsyncAction(
    async (attempt: RecommendationAttempt, resume: () => void) => {
      activeController.current = new AbortController();
      const options = { analysisTimeoutMs, signal: activeController.current.signal };
      await storeIdeas({ ideaSet, unansweredAttempt: attempt });
      try {
        const { recommendations } = await mealRecommender.recommend(requireToken(account), attempt, options);
        await storeIdeas({ ideaSet: createIdeaSet(attempt.body, recommendations, new Date()) });
        quota.reportSuccess();
      } catch (error) {
        if (getErrorCode(error) !== 'quota_exceeded') throw error;
        await storeIdeas({ ideaSet });
        quota.reportQuotaExceeded(resume);
      }
    },
  );

  function sendAttempt(attempt: RecommendationAttempt): void {
    run(attempt, () => sendAttempt(attempt));
  }

  function suggestMeals(body: RecommendationRequest): void {
    const isRetry = unansweredAttempt && JSON.stringify(unansweredAttempt.body) === JSON.stringify(body);
    if (isRetry) sendAttempt(unansweredAttempt);
    else void quota.runWithinQuota(() => sendAttempt({ body, idempotencyKey: createId() }));
  }

  return { isLoaded: storedIdeas !== undefined, ideaSet, suggestMeals, isPending, errorCode };
}
