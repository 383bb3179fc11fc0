import { randomUUID } from 'node:crypto';
import { analysisHintsSchema, MAX_PHOTO_COUNT, type AnalysisResponse } from '@meal-logging/domain';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { readPhotoForm } from '../../http/photo-form.ts';
import { listCorrections, storeEmbeddings } from '../corrections/food-embeddings.ts';
import { runMeteredRequest } from '../quota/metered-request.ts';
import { analyzeMeal, createAnalysisResponse } from './analyze-meal.ts';

export function registerAnalysisModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, now } = dependencies;

  app.post('/analyze', { onRequest: app.authenticate }, async (request, reply): Promise<AnalysisResponse> => {
    const { photos, fields } = await readPhotoForm(reply, 'photos', MAX_PHOTO_COUNT);
    const hints = parseInput(analysisHintsSchema, {
      // Form encoding turns each line break into two characters, which must not count toward the limit.
      note: fields.get('note')?.replaceAll('\r\n', '\n'),
      dietTags: fields.getAll('dietTags'),
    });

    return runMeteredRequest(dependencies, reply, {
      kind: 'analyses',
      bodyParts: [JSON.stringify(hints), ...photos],
      async run(signal) {
        const examples = await listCorrections(database, request.user.id);
        const result = await analyzeMeal(dependencies, { ...hints, photos, examples }, signal);
        const embeddingIds = new Map(
          [...result.foods, ...result.suggestions].map((food) => [food, randomUUID()]),
        );
        const response = createAnalysisResponse(result, embeddingIds);
        await storeEmbeddings(database, request.user.id, embeddingIds, now());
        return response;
      },
    });
  });
}
