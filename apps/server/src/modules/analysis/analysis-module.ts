import { analysisHintsSchema, MAX_PHOTO_COUNT, type AnalysisResponse } from '@meal-logging/domain';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { readPhotoForm } from '../../http/photo-form.ts';
import { runMeteredRequest } from '../quota/metered-request.ts';
import { analyzeMeal, createAnalysisResponse } from './analyze-meal.ts';

export function registerAnalysisModule(app: FastifyInstance, dependencies: AppDependencies): void {
  app.post('/analyze', { onRequest: app.authenticate }, async (request, reply): Promise<AnalysisResponse> => {
    const { photos, fields } = await readPhotoForm(request, 'photos', MAX_PHOTO_COUNT);
    const hints = parseInput(analysisHintsSchema, {
      // Form encoding turns each line break into two characters, which must not count toward the limit.
      note: fields.get('note')?.replaceAll('\r\n', '\n'),
      dietTags: fields.getAll('dietTags'),
    });

    return runMeteredRequest(dependencies, reply, {
      kind: 'analyses',
      bodyParts: [JSON.stringify(hints), ...photos],
      run: async (signal) =>
        createAnalysisResponse(await analyzeMeal(dependencies, { ...hints, photos }, signal)),
    });
  });
}
