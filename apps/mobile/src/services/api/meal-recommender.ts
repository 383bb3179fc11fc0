import {
  MAX_CHOICE_TIMEOUT_MS,
  recommendationResponseSchema,
  type RecommendationRequest,
  type RecommendationResponse,
} from '@meal-logging/domain/recommendations';
import type { ApiClient } from './api-client';
import { retryWhileInProgress } from './retry-while-in-progress';

export interface RecommendationAttempt {
  body: RecommendationRequest;
  idempotencyKey: string;
}

export interface MealRecommender {
  recommend(
    token: string,
    attempt: RecommendationAttempt,
    signal: AbortSignal,
  ): Promise<RecommendationResponse>;
}

export function createHttpMealRecommender(apiClient: ApiClient): MealRecommender {
  return {
    recommend(token, attempt, signal) {
      const request = { ...attempt, method: 'POST', path: '/recommend', token, signal } as const;
      return retryWhileInProgress(
        () => apiClient.requestJson(request, recommendationResponseSchema),
        MAX_CHOICE_TIMEOUT_MS,
        signal,
      );
    },
  };
}
