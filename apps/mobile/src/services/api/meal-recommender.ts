import {
  recommendationResponseSchema,
  type RecommendationRequest,
  type RecommendationResponse,
} from '@meal-logging/domain/recommendations';
import type { ApiClient } from './api-client';
import { UPLOAD_ALLOWANCE_MS } from './meal-analyzer';
import { retryWhileInProgress } from './retry-while-in-progress';

export interface RecommendationAttempt {
  body: RecommendationRequest;
  idempotencyKey: string;
}

export interface MealRecommender {
  recommend(
    token: string,
    attempt: RecommendationAttempt,
    options: { analysisTimeoutMs: number; signal: AbortSignal },
  ): Promise<RecommendationResponse>;
}

export function createHttpMealRecommender(apiClient: ApiClient): MealRecommender {
  return {
    recommend(token, attempt, { analysisTimeoutMs, signal }) {
      const timeoutMs = analysisTimeoutMs + UPLOAD_ALLOWANCE_MS;
      const request = { ...attempt, method: 'POST', path: '/recommend', token, timeoutMs, signal } as const;
      return retryWhileInProgress(
        () => apiClient.requestJson(request, recommendationResponseSchema),
        analysisTimeoutMs,
        signal,
      );
    },
  };
}
