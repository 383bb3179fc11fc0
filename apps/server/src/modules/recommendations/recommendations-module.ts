import {
  recommendationRequestSchema,
  type RecommendationResponse,
} from '@meal-logging/domain/recommendations';
import { loadMealTemplates, type MealTemplate } from '@meal-logging/foods/meals';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { runWithModelTimeout } from '../../model-server/model-timeout.ts';
import { runMeteredRequest } from '../quota/metered-request.ts';
import { requestModelChoice } from './model-choice.ts';
import { recommendMeals, type MealChooser } from './recommend-meals.ts';

function createMealChooser(
  { config, modelServer }: AppDependencies,
  requestSignal: AbortSignal,
): MealChooser {
  if (!modelServer) return async () => [];
  return (candidates, criteria) =>
    runWithModelTimeout(config.ANALYSIS_TIMEOUT_MS, requestSignal, (signal) =>
      requestModelChoice(modelServer, candidates, criteria, signal),
    );
}

export function registerRecommendationsModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { catalog, catalogIndex } = dependencies;
  let templatesPromise: Promise<MealTemplate[]> | undefined;
  const loadTemplates = (): Promise<MealTemplate[]> => (templatesPromise ??= loadMealTemplates(catalog));
  // Parsing takes several times as long as a request, so it is done at start-up.
  app.addHook('onListen', async () => void (await loadTemplates()));

  app.post(
    '/recommend',
    { onRequest: app.authenticate },
    ({ body }, reply): Promise<RecommendationResponse> => {
      const request = parseInput(recommendationRequestSchema, body);
      return runMeteredRequest(dependencies, reply, {
        kind: 'recommendations',
        bodyParts: [JSON.stringify(request)],
        async run(signal) {
          const templates = await loadTemplates();
          const chooseMeals = createMealChooser(dependencies, signal);
          return { recommendations: await recommendMeals({ templates, catalogIndex, chooseMeals }, request) };
        },
      });
    },
  );
}
