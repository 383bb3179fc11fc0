import type { FoodIndex } from '@meal-logging/foods';
import type { ModelServerClient } from '../../model-server/model-server-client.ts';
import type { AnalysisEngine } from './analysis-engine.ts';
import { applyCorrections } from './apply-corrections.ts';
import { createMealPrompt } from './meal-prompt.ts';
import { parseMealReply } from './meal-reply.ts';

export function createGenerativeEngine(
  modelServer: ModelServerClient,
  catalogIndex: FoodIndex,
): AnalysisEngine {
  return {
    getStatus: () => modelServer.getStatus(),
    // No closure or suspended function holds `request`, so its pixels are freed while the model server works.
    recognize(request, signal) {
      const { examples } = request;
      const photoCount = request.images.length;
      return createMealPrompt(request)
        .then((prompt) => modelServer.completeJson(prompt, signal))
        .then((reply) => ({
          foods: applyCorrections(parseMealReply(reply, photoCount), examples, catalogIndex),
          suggestions: [],
        }));
    },
  };
}
