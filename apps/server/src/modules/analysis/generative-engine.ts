import type { ModelServerClient } from '../../model-server/model-server-client.ts';
import type { AnalysisEngine } from './analysis-engine.ts';
import { createMealPrompt } from './meal-prompt.ts';
import { parseMealReply } from './meal-reply.ts';

export function createGenerativeEngine(modelServer: ModelServerClient): AnalysisEngine {
  return {
    getStatus: () => modelServer.getStatus(),
    async recognize(request, signal) {
      const reply = await modelServer.completeJson(await createMealPrompt(request), signal);
      return { foods: parseMealReply(reply, request.images.length), suggestions: [] };
    },
  };
}
