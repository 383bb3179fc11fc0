import { ModelError, type EmbeddedModel } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import type { AnalysisEngine } from './analysis-engine.ts';

export function createEmbeddedEngine(model: EmbeddedModel): AnalysisEngine {
  return {
    getStatus: async () => model.getStatus(),
    recognize: (request, signal) =>
      model.recognize(request, signal).catch((error: unknown) => {
        throw error instanceof ModelError ? new ApiError(error.code, error.message) : error;
      }),
    close: () => model.close(),
  };
}
