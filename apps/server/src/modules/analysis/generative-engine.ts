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
    async recognize(request, signal) {
      const reply = await modelServer.completeJson(await createMealPrompt(request), signal);
      const foods = parseMealReply(reply, request.photos.length);
      return { foods: applyCorrections(foods, request.examples, catalogIndex), suggestions: [] };
    },
  };
}
