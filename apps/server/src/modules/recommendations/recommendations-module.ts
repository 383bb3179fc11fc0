import {
  MAX_CHOICE_TIMEOUT_MS,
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

/** The ranking is a complete answer, so a failed model server costs the user only the model's preference. */
function createMealChooser(
  { config, logger, modelServer }: AppDependencies,
  requestSignal: AbortSignal,
): MealChooser {
  const timeoutMs = Math.min(config.ANALYSIS_TIMEOUT_MS, MAX_CHOICE_TIMEOUT_MS);
  return async (candidates, criteria) => {
    if (!modelServer) return [];
    try {
      return await runWithModelTimeout(timeoutMs, requestSignal, (signal) =>
        requestModelChoice(modelServer, candidates, criteria, signal),
      );
    } catch (error) {
      requestSignal.throwIfAborted();
      logger.warn({ err: error }, 'the model server chose no meals; using the ranking');
      return [];
    }
  };
}

export function registerRecommendationsModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { catalog, catalogIndex } = dependencies;
  let templates: MealTemplate[] | undefined;

  app.post(
    '/recommend',
    { onRequest: app.authenticate },
    ({ body }, reply): Promise<RecommendationResponse> => {
      const request = parseInput(recommendationRequestSchema, body);
      return runMeteredRequest(dependencies, reply, {
        kind: 'recommendations',
        bodyParts: [JSON.stringify(request)],
        async run(signal) {
          templates ??= await loadMealTemplates(catalog);
          const chooseMeals = createMealChooser(dependencies, signal);
          return { recommendations: await recommendMeals({ templates, catalogIndex, chooseMeals }, request) };
        },
      });
    },
  );
}
