import { analysisResponseSchema, type AnalysisHints, type AnalysisResponse } from '@meal-logging/domain';
import type { ApiClient } from './api-client';

/** The server's timeout starts after the upload, and its 504 is more specific than a client timeout. */
export const UPLOAD_ALLOWANCE_MS = 10_000;

export interface AnalysisRequest extends AnalysisHints {
  photos: Blob[];
  idempotencyKey: string;
  analysisTimeoutMs: number;
  signal: AbortSignal;
}

export interface MealAnalyzer {
  analyze(token: string, request: AnalysisRequest): Promise<AnalysisResponse>;
}

export function createHttpMealAnalyzer(apiClient: ApiClient): MealAnalyzer {
  return {
    analyze(token, { photos, note, dietTags, idempotencyKey, analysisTimeoutMs, signal }) {
      const body = new FormData();
      if (note) body.append('note', note);
      for (const dietTag of dietTags) body.append('dietTags', dietTag);
      for (const photo of photos) body.append('photos', photo, 'photo.jpg');
      const timeoutMs = analysisTimeoutMs + UPLOAD_ALLOWANCE_MS;
      return apiClient.requestJson(
        { method: 'POST', path: '/analyze', token, body, idempotencyKey, timeoutMs, signal },
        analysisResponseSchema,
      );
    },
  };
}
