import { ModelError, type EmbeddedModel } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import type { AnalysisEngine } from './analysis-engine.ts';

export function createEmbeddedEngine(model: EmbeddedModel): AnalysisEngine {
  return {
    getStatus: async () => model.getStatus(),
    async recognize({ photos, ...request }, signal) {
      const images = photos.map((photo) => photo.decodePixels);
      // A food that had no region, or that the generative engine named, has an empty embedding.
      const examples = request.examples.filter(({ embedding }) => embedding.length > 0);
      return model.recognize({ ...request, images, examples }, signal).catch((error: unknown) => {
        throw error instanceof ModelError ? new ApiError(error.code, error.message) : error;
      });
    },
    close: () => model.close(),
  };
}
